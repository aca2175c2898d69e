import { AppText } from '@Components/AppText';
import { DayHeading } from '@Components/Day/DayHeading';
import { Icon } from '@Components/Icon';
import { COLUMN_WIDTH, GUTTER } from '@Constants/Layout';
import { useWindow } from '@Hooks/useWindow';
import { isOpen } from '@Planning/plan';
import type { Task } from '@Types/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const ASIDE_WIDTH = 78;

const MARKS = {
  open: { name: 'ellipse', size: 11, tone: 'success' },
  done: { name: 'checkmark-circle', size: 14, tone: 'drawing' },
} as const;

function TaskCount({ status, count }: { status: Task['status']; count: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`today.${status}`, { count })} style={styles.count}>
      <Icon {...MARKS[status]} />
      <AppText>{count}</AppText>
    </View>
  );
}

/** The day on screen and its task counts. `children` stand above the counts. */
export function DateBlock({ plan, children }: { plan: Task[]; children?: ReactNode }) {
  const { width, wide } = useWindow();
  const column = Math.min(wide ? width / 2 : width, COLUMN_WIDTH);
  const open = plan.filter(isOpen).length;
  return (
    <View style={styles.block}>
      <DayHeading width={column - 2 * GUTTER - ASIDE_WIDTH} />
      <View style={styles.aside}>
        {children}
        {plan.length > 0 && (
          <View style={styles.counts}>
            <TaskCount status="open" count={open} />
            <TaskCount status="done" count={plan.length - open} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: 8 },
  aside: { alignItems: 'flex-end', maxWidth: '30%' },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 10,
    marginTop: 'auto',
    pointerEvents: 'none',
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
