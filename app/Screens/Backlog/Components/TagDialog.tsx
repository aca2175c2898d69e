import { Button } from '@Components/Controls/Button';
import { editGroup } from '@Components/GroupEditor/GroupEditor';
import { Dialog } from '@Components/Overlays/Dialog';
import { OptionRow } from '@Components/Overlays/OptionRow';
import { useOverlay } from '@Hooks/useOverlay';
import type { TagEdits } from '@Planning/backlog';
import { useDataStore } from '@Stores/dataStore';
import type { Task } from '@Types/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface TagDialogProps {
  tasks: Task[];
  onSave(edits: TagEdits): Promise<boolean>;
}

/** A tag that only some of the tasks carry goes from as it is, to all of them, to none. */
export function TagDialog({ tasks, onSave }: TagDialogProps) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const tags = useDataStore((data) => data.tags);
  const [edits, setEdits] = useState<TagEdits>(new Map());
  const [saving, setSaving] = useState(false);

  function step(id: string, carriers: number) {
    const next = new Map(edits);
    if (!edits.has(id)) next.set(id, carriers < tasks.length);
    else if (edits.get(id) && carriers > 0) next.set(id, false);
    else next.delete(id);
    setEdits(next);
  }

  async function save() {
    setSaving(true);
    if (await onSave(edits)) close();
    else setSaving(false);
  }

  return (
    <Dialog
      title={t('selection.tagTitle', { count: tasks.length })}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} onPress={close} />
          <Button title={t('common.save')} disabled={edits.size === 0 || saving} onPress={save} />
        </>
      }
    >
      {tags.map(({ id, name, color }) => {
        const count = tasks.filter((task) => task.tagIds.includes(id)).length;
        const onSome = !edits.has(id) && count > 0 && count < tasks.length;
        return (
          <OptionRow
            key={id}
            many
            title={name}
            detail={onSome ? t('selection.tagOnSome', { count }) : undefined}
            color={color}
            chosen={edits.get(id) ?? count === tasks.length}
            onPress={() => step(id, count)}
          />
        );
      })}
      <OptionRow
        icon="add"
        title={t('organize.tags.new')}
        onPress={() => void editGroup('tags').then((id) => id && step(id, 0))}
      />
    </Dialog>
  );
}
