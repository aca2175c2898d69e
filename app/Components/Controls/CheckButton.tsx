import { RADIUS } from '@Constants/Layout';
import type { Tint } from '@Constants/Theme';
import { StyleSheet, View } from 'react-native';

import { Tick, useTick } from './Tick';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckButtonProps extends Pick<TouchableProps, 'label' | 'disabled' | 'testID'> {
  checked: boolean;
  tint: Tint;
  onChange(checked: boolean): void;
}

/** The tile that completes a task or checks a habit. */
export function CheckButton({ checked, tint, onChange, ...rest }: CheckButtonProps) {
  const { fresh, onPress } = useTick(rest.label, checked, onChange);
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: checked ? tint.solid : tint.tile }]}
    >
      {checked ? (
        <Tick size={26} fresh={fresh} sparkColor={tint.text} />
      ) : (
        <View style={[styles.ring, { borderColor: tint.text }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: RADIUS.tile },
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 2 },
});
