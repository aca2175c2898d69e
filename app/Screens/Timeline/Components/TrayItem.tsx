import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { openMenu } from '@Components/Overlays/menu';
import { RADIUS } from '@Constants/Layout';
import { useProjectTint } from '@Hooks/useData';
import { useNavigation } from '@react-navigation/native';
import { scheduleTask, unplanTasks } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Drag } from '../Drag/drag';
import { Draggable } from '../Drag/Draggable';
import { askStart } from './askStart';

interface TrayItemProps {
  task: Task;
  day: Day;
  drag: Drag;
  onScheduled(startMin: number): void;
}

/** Drag it onto the grid, or press it for a menu that does the same without dragging. */
export const TrayItem = memo(function TrayItem({ task, day, drag, onScheduled }: TrayItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tint = useProjectTint(task.projectId);
  const { id, title, estimateMin } = task;
  const length = t('common.minutes', { minutes: estimateMin });

  const chooseTime = async () => {
    const start = await askStart(t('tray.chooseTime'), day, estimateMin);
    if (start !== null && (await scheduleTask(id, day, start))) onScheduled(start);
  };
  const showMenu = () =>
    openMenu(title, [
      {
        title: t('tray.chooseTime'),
        icon: 'time-outline',
        testID: 'choose-time',
        onPress: () => void chooseTime(),
      },
      {
        title: t('tray.open'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('TaskEditor', { taskId: id }),
      },
      { title: t('task.unplan'), icon: 'file-tray-outline', onPress: () => void unplanTasks([id]) },
    ]);

  return (
    <Draggable drag={drag} task={task} from="tray">
      <Touchable
        label={`${title}, ${length}`}
        testID={`tray-${id}`}
        onPress={showMenu}
        style={[styles.item, { backgroundColor: tint.wash, borderColor: tint.solid }]}
      >
        <AppText size={14} numberOfLines={1}>
          {title}
        </AppText>
        <AppText size={12} color={tint.text}>
          {length}
        </AppText>
      </Touchable>
    </Draggable>
  );
});

const styles = StyleSheet.create({
  item: {
    maxWidth: 220,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderLeftWidth: 4,
    borderRadius: RADIUS.block,
  },
});
