import { AppText } from '@Components/AppText';
import { Tick, useTick } from '@Components/Controls/Tick';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import type { DueHabit } from '@Hooks/useDueHabits';
import { setHabitChecked } from '@Stores/habitActions';
import type { Day } from '@Types/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface DueHabitsChipProps extends DueHabit {
  when: Day | 'today';
  disabled: boolean;
}

export const DueHabitsChip = memo(function DueHabitsChip({
  habit,
  checked,
  streak,
  when,
  disabled,
}: DueHabitsChipProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const tint = useTheme().tint(habit.color);
  const length = t(`habit.length.${habit.cadence}`, { count: streak });
  const { fresh, onPress } = useTick(
    when,
    checked,
    (next) => void setHabitChecked(habit.id, when, next),
  );
  const disc = checked
    ? { backgroundColor: tint.solid, borderColor: tint.solid }
    : { backgroundColor: tint.wash, borderColor: tint.text };
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={streak > 0 ? t('habit.withStreak', { name: habit.name, length }) : habit.name}
      testID={`due-habit-${habit.id}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.disc, disc, disabled && styles.waiting]}>
        {checked && <Tick size={20} fresh={fresh} sparkColor={tint.text} />}
      </View>
      <View style={styles.words}>
        <AppText size={14} numberOfLines={2}>
          {habit.name}
        </AppText>
        {streak > 0 && (
          <View style={styles.streak}>
            <Icon name="flame" size={12} color={tint.text} />
            <AppText size={12} color={tint.text} style={styles.words}>
              {length}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useSheet = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
    opacity: 1,
    paddingLeft: 6,
    paddingRight: 13,
    paddingVertical: 5,
    borderRadius: 22,
    backgroundColor: colors.card,
  },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
  },
  // On a future day the ring says "not yet", so that the words need no dimming.
  waiting: { borderStyle: 'dashed' },
  words: { flexShrink: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
