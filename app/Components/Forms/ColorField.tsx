import { SWATCHES, type SwatchName } from '@Constants/Palette';
import { useTheme } from '@Contexts/ThemeContext';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';
import { Field } from './Field';

const NAMES = Object.keys(SWATCHES) as SwatchName[];

/** The swatch that `rows` wear least, so that a new item stands apart. */
export function freshColor(rows: readonly { color: string }[]): string {
  const uses = (color: string) => rows.filter((row) => row.color === color).length;
  return NAMES.map((name) => SWATCHES[name].solid).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}

export function ColorField({ value, onChange }: { value: string; onChange(color: string): void }) {
  const { t } = useTranslation();
  const { tint } = useTheme();
  return (
    <Field label={t('colors.label')}>
      <View role="radiogroup" aria-label={t('colors.label')} style={styles.row}>
        {/* Two halves, so that a narrow screen wraps them four and four. */}
        {[NAMES.slice(0, 4), NAMES.slice(4)].map((half) => (
          <View key={half[0]} style={styles.half}>
            {half.map((name) => {
              const { solid } = SWATCHES[name];
              const chosen = solid === value.toUpperCase();
              return (
                <Touchable
                  key={name}
                  role="radio"
                  aria-checked={chosen}
                  label={t(`colors.${name}`)}
                  onPress={() => onChange(solid)}
                  style={[styles.ring, chosen && { borderColor: tint(solid).text }]}
                >
                  <View style={[styles.swatch, { backgroundColor: solid }]}>
                    {chosen && <Icon name="checkmark" tone="onFill" />}
                  </View>
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  half: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  ring: { alignItems: 'center', borderRadius: 22, borderWidth: 2, borderColor: 'transparent' },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
