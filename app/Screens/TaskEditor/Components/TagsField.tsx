import { Chip } from '@Components/Controls/Chip';
import { ChipRow } from '@Components/Forms/ChipRow';
import { Field } from '@Components/Forms/Field';
import { editGroup } from '@Components/GroupEditor/GroupEditor';
import { toggled } from '@Planning/lists';
import { useDataStore } from '@Stores/dataStore';
import type { TaskFields } from '@Types/model';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** More would push the estimate and the date off the screen. */
const FIRST_TAGS = 7;

export function TagsField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<TaskFields, 'tagIds'>({ name: 'tagIds' }).field;
  const tags = useDataStore((data) => data.tags);
  // A tag that is taken off stays in view, so that a slip can be put right.
  const [revealed, setRevealed] = useState<string[]>([]);
  const shown = tags.filter(
    ({ id }, index) => index < FIRST_TAGS || value.includes(id) || revealed.includes(id),
  );
  const toggle = (id: string) => {
    setRevealed([...revealed, id]);
    onChange(toggled(value, id).sort());
  };
  return (
    <Field label={t('organize.tags.title')}>
      <ChipRow role="group" aria-label={t('organize.tags.title')}>
        {shown.map(({ id, name, color }) => (
          <Chip
            key={id}
            title={name}
            color={color}
            chosen={value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {shown.length < tags.length && (
          <Chip
            role="button"
            title={t('editor.moreTags', { count: tags.length - shown.length })}
            trailingIcon="chevron-down"
            testID="more-tags"
            onPress={() => setRevealed(tags.map(({ id }) => id))}
          />
        )}
        <Chip
          role="button"
          title={t('organize.tags.new')}
          trailingIcon="add"
          testID="add-tag"
          onPress={() => void editGroup('tags').then((id) => id && toggle(id))}
        />
      </ChipRow>
    </Field>
  );
}
