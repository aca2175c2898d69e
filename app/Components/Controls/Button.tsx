import { RADIUS, TARGET } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  /** For a screen reader, where the title alone says too little. */
  label?: string;
  kind?: 'primary' | 'secondary' | 'danger' | 'link';
  /** `wide` shares a row with its siblings; `small` is a pill for cards and headers. */
  shape?: 'wide' | 'pill' | 'small';
  icon?: IconName;
  glow?: boolean;
}

const TONES = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'onFill',
  link: 'actionText',
} as const;

export function Button({
  title,
  label = title,
  kind = 'primary',
  shape = kind === 'link' ? 'small' : 'wide',
  icon,
  glow,
  style,
  ...rest
}: ButtonProps) {
  const styles = useSheet();
  const small = shape === 'small';
  return (
    <Touchable
      {...rest}
      label={label}
      style={[
        styles.target,
        shape === 'wide' ? styles.share : styles.round,
        kind === 'link' && styles.reach,
        style,
      ]}
    >
      <View style={[styles.face, styles[shape], styles[kind], glow && styles.glow]}>
        {icon && <Icon name={icon} size={small ? 16 : 20} tone={TONES[kind]} />}
        <AppText size={small ? 14 : 16} tone={TONES[kind]} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  target: { flexShrink: 1, maxWidth: '100%' },
  share: { flexGrow: 1, minWidth: '45%' },
  // These two shape the focus ring: round about a pill, and clear of a link's words.
  round: { borderRadius: TARGET / 2 },
  reach: { marginHorizontal: -8, paddingHorizontal: 8, boxSizing: 'content-box' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  wide: { minHeight: TARGET, borderRadius: RADIUS.tile, paddingHorizontal: 12 },
  pill: { minHeight: TARGET, borderRadius: TARGET / 2, paddingHorizontal: 22 },
  small: { minHeight: 34, borderRadius: 17, paddingHorizontal: 13 },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: 0, gap: 4 },
  glow: { boxShadow: colors.glow },
}));
