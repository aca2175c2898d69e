import { useDataStore } from '@Stores/dataStore';
import { useTranslation } from 'react-i18next';

import { Chip } from '../Controls/Chip';
import { ChipRow } from '../Forms/ChipRow';
import { Field } from '../Forms/Field';
import type { ChooserProps } from '../Pickers/types';

export function AreaField({ value, onChange }: ChooserProps<string | null>) {
  const { t } = useTranslation();
  const areas = useDataStore((data) => data.areas);
  if (areas.length === 0) return null;
  const none = { id: null, name: t('organize.noArea'), color: undefined };
  return (
    <Field label={t('organize.area')}>
      <ChipRow role="radiogroup" aria-label={t('organize.area')}>
        {[none, ...areas].map(({ id, name, color }) => (
          <Chip
            key={id ?? ''}
            role="radio"
            title={name}
            color={color}
            chosen={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
