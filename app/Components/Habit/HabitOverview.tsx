import { CARD_GAP, GUTTER, RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { HabitLog } from '@Planning/habits';
import { useNavigation } from '@react-navigation/native';
import { deleteHabit, setHabitArchived } from '@Stores/habitActions';
import type { Day } from '@Types/time';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../AppText';
import { Button } from '../Controls/Button';
import { ButtonRow } from '../Controls/ButtonRow';
import { IconButton } from '../Controls/IconButton';
import { Icon } from '../Icon';
import { PageHeader } from '../Layout/PageHeader';
import { confirm } from '../Overlays/confirm';
import { Badge } from '../TaskCard/Badge';
import { HabitFigures } from './HabitFigures';
import { MonthGrid } from './MonthGrid';
import { useCadenceName } from './useCadenceName';
import { YearMap } from './YearMap';

function Emblem({ log }: { log: HabitLog }) {
  const { t } = useTranslation();
  const { name, color, archived } = log.habit;
  const tint = useTheme().tint(color);
  return (
    <View style={styles.emblem}>
      <View style={[styles.flame, { backgroundColor: color, boxShadow: `0 0 16px ${color}80` }]}>
        <Icon name="flame" size={44} tone="onFill" />
      </View>
      <AppText role="heading" level={1} size={24} style={styles.centred}>
        {name}
      </AppText>
      <AppText tone="secondary" style={styles.centred}>
        {useCadenceName(log)}
      </AppText>
      {archived && <Badge text={t('habitDetail.archived')} color={tint.text} ground={tint.wash} />}
    </View>
  );
}

interface HabitOverviewProps {
  log: HabitLog;
  /** Given where it is a screen of its own, which is left once the habit is archived or deleted. */
  onLeave?(): void;
}

/** Everything about one habit: a phone's detail screen, and the pane beside a tablet's list. */
export function HabitOverview({ log, onLeave }: HabitOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [month, setMonth] = useState<Day>();
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const gridTop = useRef(0);
  const { id, name, color, archived } = log.habit;
  const tint = useTheme().tint(color);
  const ownScreen = onLeave !== undefined;

  const showMonth = useCallback(
    (chosen: Day) => {
      setMonth(chosen);
      scroller.current?.scrollTo({ y: gridTop.current, animated });
    },
    [animated],
  );

  const askToDelete = async () => {
    const count = log.days.length;
    const agreed = await confirm({
      title: t('common.deleteNamed', { name }),
      message: count > 0 ? t('habitDetail.deleteMessage', { count }) : t('habitDetail.deleteEmpty'),
      action: t('common.delete'),
      danger: true,
    });
    if (agreed && (await deleteHabit(id))) onLeave?.();
  };

  const archiveOrRestore = async () => {
    if (await setHabitArchived(id, !archived)) onLeave?.();
  };

  return (
    <>
      <PageHeader
        back={ownScreen}
        title={ownScreen ? undefined : name}
        color={tint.text}
        right={
          <IconButton
            bare
            icon="trash-outline"
            tone="dangerText"
            label={t('habitDetail.delete')}
            testID="habit-delete"
            onPress={askToDelete}
          />
        }
      />
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <View onLayout={({ nativeEvent }) => (gridTop.current = nativeEvent.layout.height)}>
          {ownScreen && <Emblem log={log} />}
          <HabitFigures log={log} />
        </View>
        <MonthGrid log={log} month={month ?? log.today} onMonthChange={setMonth} />
        <YearMap log={log} onChooseMonth={showMonth} />
      </ScrollView>
      <ButtonRow style={styles.buttons}>
        <Button
          kind="secondary"
          title={t(archived ? 'common.restore' : 'common.archive')}
          testID="habit-archive"
          onPress={archiveOrRestore}
        />
        <Button
          title={t('common.edit')}
          testID="habit-edit"
          onPress={() => navigation.navigate('HabitEditor', { habitId: id })}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  emblem: { alignItems: 'center', gap: 2, marginVertical: GUTTER },
  flame: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: RADIUS.sheet,
  },
  centred: { maxWidth: '100%', textAlign: 'center' },
  buttons: { padding: GUTTER, paddingTop: CARD_GAP },
});
