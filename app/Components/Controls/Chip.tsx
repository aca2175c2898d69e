import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  label?: string;
  chosen?: boolean;
  /** An item's colour: a dot while idle, and the chip's tint once chosen. */
  color?: string;
  trailingIcon?: IconName;
}

/** A checkbox, unless it is given another role. */
export function Chip({
  title,
  label = title,
  chosen = false,
  color,
  trailingIcon,
  role = 'checkbox',
  ...rest
}: ChipProps) {
  const styles = useSheet();
  const theme = useTheme();
  const tint = color && chosen ? theme.tint(color) : undefined;
  const ink = tint?.text ?? theme.colors[chosen ? 'onFill' : 'text'];
  return (
    <Touchable
      {...rest}
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          chosen && styles.chosen,
          tint && { backgroundColor: tint.wash, borderColor: tint.solid },
        ]}
      >
        {color !== undefined &&
          (chosen ? <Icon name="checkmark" size={15} color={ink} /> : <Dot color={color} />)}
        <AppText size={14} color={ink} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: 6, borderRadius: 22 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 11,
    paddingVertical: 3,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.actionText },
  title: { flexShrink: 1 },
}));
