import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useDueHabits } from '@Hooks/useDueHabits';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** How many of the day's habits are checked, and the way down to them. */
export function HabitsShortcut({ day, onPress }: { day: Day; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const due = useDueHabits(day);
  const total = due.length;
  if (total === 0) return null;

  const checked = due.filter((each) => each.checked).length;
  const tone = checked === total ? 'successText' : 'text';
  return (
    <Touchable
      label={t('today.showHabits', { checked, total })}
      testID="show-habits"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="flame" size={13} tone={tone} />
        <AppText size={12} tone={tone}>{`${checked}/${total}`}</AppText>
        <Icon name="chevron-down" size={12} tone="secondary" />
      </View>
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  // The target runs on behind the task counts, so it fits a thumb and adds no height.
  target: { justifyContent: 'flex-start', paddingBottom: 24, marginBottom: -24 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
