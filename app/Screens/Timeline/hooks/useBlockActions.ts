import { nudged } from '@Planning/snapping';
import { useNavigation } from '@react-navigation/native';
import { resizeTask, scheduleTask } from '@Stores/taskActions';
import type { Day } from '@Types/time';
import { useCallback } from 'react';

import { openEventDetail } from '../Components/EventDetail';
import type { OnBlockAction } from '../Grid/blocks';

/** What a tap, a key or a screen reader's action does to a block. */
export function useBlockActions(day: Day, keepInView: (minute: number) => void): OnBlockAction {
  const navigation = useNavigation();
  return useCallback(
    (block, action) => {
      const { id, event } = block;
      if (event) return openEventDetail(event);
      if (action === 'activate') return navigation.navigate('TaskEditor', { taskId: id });
      if (action === 'unschedule') return void scheduleTask(id, day, null);
      const { start, end } = nudged(block, action);
      const resized = action === 'longer' || action === 'shorter';
      keepInView(resized ? end : start);
      void (resized ? resizeTask(id, end - start) : scheduleTask(id, day, start));
    },
    [day, navigation, keepInView],
  );
}
