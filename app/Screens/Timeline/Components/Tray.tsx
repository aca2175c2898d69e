import { AppText } from '@Components/AppText';
import { openBacklogPicker } from '@Components/BacklogPicker/BacklogPicker';
import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { KeepClear } from '@Components/Toast/KeepClear';
import { CARD_GAP, GUTTER, RADIUS, TARGET } from '@Constants/Layout';
import { SLOT_MINUTES } from '@Constants/Limits';
import { themedStyles } from '@Hooks/themedStyles';
import { isOpen, isTimed, totalMinutes } from '@Planning/plan';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Drag } from '../Drag/drag';
import { FitButton } from '../Live/FitButton';
import { askStart } from './askStart';
import { openSlotSheet } from './SlotSheet';
import { TrayItem } from './TrayItem';

interface TrayProps {
  day: Day;
  plan: readonly Task[];
  drag: Drag;
  /** Brings a time of the grid into view. */
  reveal(minute: number): void;
}

/** The day's open tasks that have no time yet. Empty, it keeps its height, so the grid never jumps. */
export function Tray({ day, plan, drag, reveal }: TrayProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const waiting = plan.filter((task) => isOpen(task) && !isTimed(task));
  const empty = waiting.length === 0;

  const addAtTime = async () => {
    const start = await askStart(t('tray.addAtTime'), day, SLOT_MINUTES);
    if (start === null) return;
    reveal(start);
    openSlotSheet(day, start);
  };

  return (
    <View ref={drag.tray} collapsable={false} testID="timeline-tray" style={styles.tray}>
      <KeepClear />
      {empty ? (
        <View style={styles.heading}>
          <AppText role="heading" size={14} style={styles.title}>
            {t(plan.length === 0 ? 'tray.nothingPlanned' : 'tray.nothingWaiting')}
          </AppText>
          <Button
            shape="small"
            title={t('task.addFromBacklog')}
            onPress={() => openBacklogPicker(day)}
          />
        </View>
      ) : (
        <View style={styles.heading}>
          <AppText role="heading" size={14} style={styles.title}>
            {t('tray.title')}
            <AppText size={14} tone="secondary">
              {` · ${t('common.minutes', { minutes: totalMinutes(waiting) })}`}
            </AppText>
          </AppText>
          <FitButton day={day} onArranged={reveal} />
        </View>
      )}
      <View style={styles.row}>
        {empty ? (
          <AppText size={14} tone="secondary" weight="regular" style={styles.hint}>
            {t(plan.some(isOpen) ? 'tray.clearHint' : 'tray.planHint')}
          </AppText>
        ) : (
          <ScrollView key={day} horizontal contentContainerStyle={styles.items}>
            {waiting.map((task) => (
              <TrayItem key={task.id} task={task} day={day} drag={drag} onScheduled={reveal} />
            ))}
          </ScrollView>
        )}
        <IconButton
          bare
          icon="add-circle-outline"
          tone="actionText"
          label={t('tray.addAtTime')}
          testID="add-at-time"
          onPress={() => void addAtTime()}
        />
      </View>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  tray: {
    marginHorizontal: GUTTER - 4,
    marginBottom: CARD_GAP,
    padding: 10,
    paddingTop: 4,
    gap: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: CARD_GAP,
    minHeight: TARGET,
  },
  title: { paddingVertical: 5 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -6 },
  items: { gap: CARD_GAP },
  hint: { flex: 1 },
}));
