import { RADIUS } from '@Constants/Layout';
import type { Palette } from '@Constants/Palette';
import { themedStyles } from '@Hooks/themedStyles';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: keyof Palette;
  /** Without the tile behind the icon. */
  bare?: boolean;
}

export function IconButton({ icon, tone, bare, style, ...rest }: IconButtonProps) {
  const styles = useSheet();
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={!bare && styles.tile}>
        <Icon name={icon} tone={tone} size={bare ? 22 : 20} />
      </View>
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  target: { alignItems: 'center' },
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.block,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));
