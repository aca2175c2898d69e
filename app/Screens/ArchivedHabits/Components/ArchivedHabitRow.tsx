import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Touchable } from '@Components/Controls/Touchable';
import { useCadenceName } from '@Components/Habit/useCadenceName';
import { Icon } from '@Components/Icon';
import { CARD_GAP, RADIUS, TARGET } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useWindow } from '@Hooks/useWindow';
import type { HabitLog } from '@Planning/habits';
import { useNavigation } from '@react-navigation/native';
import { setHabitArchived } from '@Stores/habitActions';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const LEAST_WIDTH = 180;

export const ArchivedHabitRow = memo(function ArchivedHabitRow({ log }: { log: HabitLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textScale } = useWindow();
  const { id, name, color } = log.habit;
  const tint = useTheme().tint(color);
  const cadence = useCadenceName(log);
  const checkIns = t('habitArchive.checkIns', { count: log.days.length });
  return (
    <View style={[styles.card, { backgroundColor: tint.card }]}>
      <Touchable
        label={[name, cadence, checkIns].join(', ')}
        testID={`archived-habit-${id}`}
        onPress={() => navigation.navigate('HabitDetail', { habitId: id })}
        style={[styles.body, { flexBasis: LEAST_WIDTH * textScale }]}
      >
        <View style={[styles.tile, { backgroundColor: tint.tile }]}>
          <Icon name="flame-outline" size={24} color={tint.text} />
        </View>
        <View style={styles.words}>
          <AppText size={18} numberOfLines={2}>
            {name}
          </AppText>
          <View style={styles.facts}>
            <AppText size={14} tone="secondary">
              {cadence}
            </AppText>
            <AppText size={14} color={tint.text}>
              {checkIns}
            </AppText>
          </View>
        </View>
      </Touchable>
      <Button
        shape="small"
        title={t('common.restore')}
        label={t('common.restoreNamed', { name })}
        onPress={() => void setHabitArchived(id, false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: CARD_GAP,
    marginBottom: CARD_GAP,
    padding: 10,
    borderRadius: RADIUS.card,
  },
  body: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
