import { AddButton } from '@Components/Controls/AddButton';
import { Page } from '@Components/Layout/Page';
import { usePlan, useSelectedDay } from '@Hooks/useDay';
import { useWindow } from '@Hooks/useWindow';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CarryOver } from './Components/CarryOver';
import { DateBlock } from './Components/DateBlock';
import { DayCapacity } from './Components/DayCapacity';
import { DayColumn } from './Components/DayColumn';
import { DueHabits } from './Components/DueHabits';
import { HabitsShortcut } from './Components/HabitsShortcut';
import { Plan } from './Components/Plan';
import { TodayHeader } from './Components/TodayHeader';
import { WeekStrip } from './Components/WeekStrip';
import { styles } from './styles';

export function Today() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide } = useWindow();
  const animated = !useReducedMotion();
  const day = useSelectedDay();
  const plan = usePlan(day);
  const planColumn = useRef<ScrollView>(null);

  // A new day starts at the top, where its date is.
  useEffect(() => {
    planColumn.current?.scrollTo({ y: 0, animated: false });
  }, [day]);

  const overview = (
    <>
      <DateBlock plan={plan}>
        {!wide && (
          <HabitsShortcut day={day} onPress={() => planColumn.current?.scrollToEnd({ animated })} />
        )}
      </DateBlock>
      <WeekStrip day={day} />
      <DayCapacity day={day} plan={plan} />
      <CarryOver day={day} />
    </>
  );

  return (
    <Page tab full={wide}>
      <View style={styles.frame}>
        <TodayHeader />
        <View style={styles.columns}>
          {wide && (
            <DayColumn name="overview-swipe">
              {overview}
              <DueHabits day={day} />
            </DayColumn>
          )}
          <DayColumn ref={planColumn} name="today-swipe">
            {!wide && overview}
            <Plan day={day} plan={plan} />
            {!wide && <DueHabits day={day} />}
          </DayColumn>
        </View>
        <AddButton
          label={t('task.new')}
          testID="today-add"
          onPress={() => navigation.navigate('TaskEditor', { preset: { plannedDate: day } })}
        />
      </View>
    </Page>
  );
}
