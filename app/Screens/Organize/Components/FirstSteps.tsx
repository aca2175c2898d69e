import { Button } from '@Components/Controls/Button';
import { Accent, Drawing } from '@Components/Drawings/Drawing';
import { editGroup } from '@Components/GroupEditor/GroupEditor';
import { EmptyState } from '@Components/Layout/EmptyState';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';

function FolderDrawing() {
  return (
    <Drawing>
      <Path d="M78 44H62L52 32H20a10 10 0 0 0-10 10v62a10 10 0 0 0 10 10h88a10 10 0 0 0 10-10V72" />
      <Rect x={24} y={82} width={36} height={19} rx={6} />
      <Rect x={68} y={82} width={36} height={19} rx={6} strokeDasharray="4 7" />
      <Accent>
        <Path d="M108 8h18a5 5 0 0 1 5 5v18l-24 24a6 6 0 0 1-8 0L84 40a6 6 0 0 1 0-8z" />
        <Circle cx={119} cy={20} r={1.5} />
      </Accent>
    </Drawing>
  );
}

/** Shown until there is an area, a project or a tag. */
export function FirstSteps() {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing={<FolderDrawing />}
      title={t('organize.emptyTitle')}
      hint={t('organize.emptyHint')}
    >
      <Button
        glow
        shape="pill"
        icon="add"
        title={t('organize.firstProject')}
        onPress={() => void editGroup('projects')}
      />
    </EmptyState>
  );
}
