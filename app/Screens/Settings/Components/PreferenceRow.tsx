import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon, type IconName } from '@Components/Icon';
import { useTheme } from '@Contexts/ThemeContext';
import { ActivityIndicator, View } from 'react-native';

import { useSheet } from '../styles';

export interface PreferenceRowProps {
  icon: IconName;
  title: string;
  /** The current value, or what the row does. */
  detail: string;
  danger?: boolean;
  busy?: boolean;
  testID: string;
  onPress(): void;
}

export function PreferenceRow({ icon, title, detail, danger, busy, ...rest }: PreferenceRowProps) {
  const styles = useSheet();
  const { colors } = useTheme();
  const tone = danger ? 'dangerText' : 'text';
  return (
    <Touchable {...rest} label={`${title}, ${detail}`} aria-busy={busy} style={styles.row}>
      <Icon name={icon} size={22} tone={tone} />
      <View style={styles.words}>
        <AppText tone={tone}>{title}</AppText>
        <AppText size={12} tone="secondary">
          {detail}
        </AppText>
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.actionText} />
      ) : (
        <Icon name="chevron-forward" size={18} tone={tone} />
      )}
    </Touchable>
  );
}
