import { AppText } from '@Components/AppText';
import { markColors } from '@Components/Habit/markColors';
import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import { useWindow } from '@Hooks/useWindow';
import { weekdayOf, weekOf } from '@Planning/days';
import { type HabitLog, markOf } from '@Planning/habits';
import { StyleSheet, View } from 'react-native';

// Seven of the large ones still fit a card on the narrowest phone.
const DISC = { plain: { side: 28, gap: 5 }, large: { side: 36, gap: 2 } };

/** This week's seven days, with a dot under today. */
export function WeekDiscs({ log }: { log: HabitLog }) {
  const formats = useFormats();
  const looks = markColors(useTheme(), log.habit.color);
  const { side, gap } = DISC[useWindow().textScale > 1.3 ? 'large' : 'plain'];
  return (
    <View aria-hidden style={[styles.week, { gap }]}>
      {weekOf(log.today, log.weekStart).map((day) => {
        const { fill, ring, ink } = looks[markOf(log, day)];
        const disc = { width: side, height: side, backgroundColor: fill, borderColor: ring };
        return (
          <View key={day} style={[styles.disc, disc]}>
            <AppText size={12} color={ink} maxFontSizeMultiplier={2}>
              {formats.weekday(weekdayOf(day), 'narrow')}
            </AppText>
            {day === log.today && (
              <View style={[styles.today, { backgroundColor: looks.counted.fill }]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 18, borderWidth: 2 },
  today: { position: 'absolute', bottom: -9, width: 4, height: 4, borderRadius: 2 },
});
