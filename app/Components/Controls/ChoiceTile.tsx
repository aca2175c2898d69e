import { RADIUS, TARGET } from '@Constants/Layout';
import type { Tint } from '@Constants/Theme';
import { themedStyles } from '@Hooks/themedStyles';

import { AppText, type AppTextProps } from '../AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceTileProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  label?: string;
  chosen: boolean;
  tint: Tint;
  size?: AppTextProps['size'];
}

export const useTileStyle = (tint: Tint, chosen: boolean) => [
  useSheet().tile,
  chosen && { backgroundColor: tint.wash, borderColor: tint.text },
];

/** A radio button, unless it is given another role. */
export function ChoiceTile({ title, chosen, tint, size, style, ...rest }: ChoiceTileProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={title}
      {...rest}
      style={[useTileStyle(tint, chosen), style]}
    >
      <AppText size={size} color={chosen ? tint.text : undefined}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
}));
