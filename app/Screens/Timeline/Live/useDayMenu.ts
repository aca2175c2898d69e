import { openBacklogPicker } from '@Components/BacklogPicker/BacklogPicker';
import { openMenu } from '@Components/Overlays/menu';
import type { Option } from '@Components/Overlays/OptionRow';
import { pick } from '@Components/Pickers/pick';
import { i18n } from '@Locales/i18n';
import { planOf } from '@Planning/plan';
import { overdueAt } from '@Planning/progress';
import { useNavigation } from '@react-navigation/native';
import { fitDay, replanDay } from '@Stores/arrangeActions';
import { useDataStore } from '@Stores/dataStore';
import { selectDay, syncClock } from '@Stores/dayStore';
import { currentFormats } from '@Stores/localeStore';
import type { WallTime } from '@Types/time';

import type { ArrangeProps } from './types';

function arrangeOptions({ day, onArranged }: ArrangeProps, now: WallTime): Option[] {
  const fit: Option = {
    title: i18n.t('arrange.fit'),
    detail: i18n.t('arrange.fitHint'),
    icon: 'flash-outline',
    onPress: () => void fitDay(day, onArranged),
  };
  if (day !== now.day) return day > now.day ? [fit] : [];

  const inHeader = overdueAt(planOf(useDataStore.getState().tasks, day), now.minute).length > 0;
  const replan: Option = {
    title: i18n.t('arrange.replan'),
    detail: i18n.t('arrange.replanHint'),
    icon: 'play-forward-outline',
    testID: inHeader ? undefined : 'replan',
    onPress: () => void replanDay(day, onArranged),
  };
  return [replan, fit];
}

/** Returns the function that opens the Timeline's "…" menu. */
export function useDayMenu({ day, onArranged }: ArrangeProps): () => void {
  const navigation = useNavigation();
  return () => {
    const now = syncClock();
    const goToDate = i18n.t('day.goTo');
    openMenu(currentFormats().day(day, 'full', now.day), [
      ...arrangeOptions({ day, onArranged }, now),
      {
        title: i18n.t('task.addFromBacklog'),
        icon: 'file-tray-full-outline',
        onPress: () => openBacklogPicker(day),
      },
      {
        title: i18n.t('task.new'),
        icon: 'add',
        onPress: () => navigation.navigate('TaskEditor', { preset: { plannedDate: day } }),
      },
      {
        title: goToDate,
        icon: 'calendar-outline',
        testID: 'timeline-go-to-date',
        onPress: () => void pick.day(goToDate, day).then((chosen) => chosen && selectDay(chosen)),
      },
    ]);
  };
}
