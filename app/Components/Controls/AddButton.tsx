import { GUTTER } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';

import { Icon } from '../Icon';
import { KeepClear } from '../Toast/KeepClear';
import { Touchable, type TouchableProps } from './Touchable';

/** The floating "+". Put it before a long list, so that a keyboard meets it first. */
export function AddButton(props: Pick<TouchableProps, 'label' | 'onPress' | 'testID'>) {
  const styles = useSheet();
  return (
    <Touchable {...props} style={styles.button}>
      <KeepClear />
      <Icon name="add" size={30} tone="onFill" />
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: GUTTER + 2,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    backgroundColor: colors.action,
    boxShadow: colors.glow,
  },
}));
