import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { DURATION, RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { updateSettings } from '@Stores/settingsActions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const KNOB = 30;
const INSET = 2;

export function ThemeSwitch() {
  const { t } = useTranslation();
  const styles = useSheet();
  const dark = useTheme().scheme === 'dark';
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(dark ? 0 : KNOB, { duration: DURATION.change }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={dark}
      label={t('today.darkTheme')}
      testID="theme-switch"
      onPress={() => void updateSettings({ appearance: dark ? 'light' : 'dark' })}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.seat, styles.knob, slid]} />
        <View style={styles.seat}>
          <Icon name="moon" size={16} />
        </View>
        <View style={styles.seat}>
          <Icon name="sunny-outline" size={18} tone="onFill" />
        </View>
      </View>
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    marginRight: 4,
    padding: INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  seat: { width: KNOB, height: KNOB, alignItems: 'center', justifyContent: 'center' },
  knob: {
    position: 'absolute',
    top: INSET,
    left: INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.ink,
  },
}));
