import { AppText } from '@Components/AppText';
import { markColors } from '@Components/Habit/markColors';
import { LARGE_TEXT } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import { useWindow } from '@Hooks/useWindow';
import { weekdayOf, weekOf } from '@Planning/days';
import { type HabitLog, markOf } from '@Planning/habits';
import { StyleSheet, View } from 'react-native';

/** Large text gets a line to itself; otherwise the discs leave room for the week's progress. */
function discSize({ width, textScale }: ReturnType<typeof useWindow>) {
  if (textScale > LARGE_TEXT) return { side: 36, gap: 2 };
  return width < 390 ? { side: 26, gap: 4 } : { side: 28, gap: 5 };
}

/** This week's seven days, with a dot under today. */
export function WeekDiscs({ log }: { log: HabitLog }) {
  const formats = useFormats();
  const looks = markColors(useTheme(), log.habit.color);
  const { side, gap } = discSize(useWindow());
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
