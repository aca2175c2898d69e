import { IconButton } from '@Components/Controls/IconButton';
import type { Option } from '@Components/Overlays/OptionRow';
import type { Group, GroupTable } from '@Planning/groups';
import { useTranslation } from 'react-i18next';

import { openGroupMenu } from '../groupMenu';

interface GroupMenuButtonProps {
  table: GroupTable;
  row: Group;
  moves?: Option[];
}

export function GroupMenuButton({ table, row, moves }: GroupMenuButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      bare
      icon="ellipsis-vertical"
      tone="secondary"
      label={t('organize.menu', { name: row.name })}
      testID={`group-menu-${row.id}`}
      onPress={() => openGroupMenu(table, row, moves)}
    />
  );
}
