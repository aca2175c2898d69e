import { zodResolver } from '@hookform/resolvers/zod';
import { useOverlay } from '@Hooks/useOverlay';
import type { Group, GroupFields, GroupTable } from '@Planning/groups';
import { problem } from '@Planning/problems';
import { areaFieldRules, isTagNameTaken, projectFieldRules, tagFieldRules } from '@Planning/rules';
import { useDataStore } from '@Stores/dataStore';
import { saveGroup } from '@Stores/organizeActions';
import { askOverlay, dismissTopOverlay } from '@Stores/overlayStore';
import { randomUUID } from 'expo-crypto';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { Button } from '../Controls/Button';
import { ColorField, freshColor } from '../Forms/ColorField';
import { useOverlayGuard } from '../Forms/discardGuard';
import { TextField } from '../Forms/TextField';
import { Dialog } from '../Overlays/Dialog';
import { AreaField } from './AreaField';

const rulesFor = (id: string): Record<GroupTable, ZodType<GroupFields, GroupFields>> => ({
  areas: areaFieldRules,
  projects: projectFieldRules,
  tags: tagFieldRules.refine(
    ({ name }) => !isTagNameTaken({ id, name }, useDataStore.getState().tags),
    { path: ['name'], message: problem('tagTaken') },
  ),
});

interface GroupEditorProps {
  table: GroupTable;
  id: string;
  existing?: GroupFields;
  onSaved(id: string): void;
}

function GroupEditor({ table, id, existing, onSaved }: GroupEditorProps) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const { control, handleSubmit, formState } = useForm<GroupFields>({
    resolver: zodResolver(rulesFor(id)[table]),
    defaultValues: {
      name: existing?.name ?? '',
      color: existing?.color ?? freshColor(useDataStore.getState()[table]),
      areaId: existing?.areaId ?? null,
    },
  });
  const color = useController({ control, name: 'color' }).field;
  const area = useController({ control, name: 'areaId' }).field;
  useOverlayGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    if (!(await saveGroup(table, id, fields))) return;
    onSaved(id);
    close();
  });

  return (
    <Dialog
      title={t(`organize.${table}.${existing ? 'edit' : 'new'}`)}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} onPress={dismissTopOverlay} />
          <Button title={t('common.save')} testID="save-group" onPress={() => void save()} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        testID="group-name"
        autoFocus={!existing}
        autoCapitalize={table === 'tags' ? 'none' : 'sentences'}
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      <ColorField value={color.value} onChange={color.onChange} />
      {table === 'projects' && <AreaField value={area.value ?? null} onChange={area.onChange} />}
    </Dialog>
  );
}

/** Edits an area, project or tag, or makes one. It resolves to the row's id once that is saved. */
export const editGroup = (table: GroupTable, row?: Group): Promise<string | null> =>
  askOverlay<string>((answer) => (
    <GroupEditor table={table} id={row?.id ?? randomUUID()} existing={row} onSaved={answer} />
  ));
