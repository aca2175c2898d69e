import { GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { Dot } from '../Dot';
import { Icon, type IconName } from '../Icon';

export interface Option {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: string;
  danger?: boolean;
  disabled?: boolean;
  /** Makes the row a choice, and no longer an action. */
  chosen?: boolean;
  testID?: string;
  onPress(): void;
}

/** A row of a sheet. With `many`, several rows can be chosen at once. */
export function OptionRow({
  title,
  detail,
  icon,
  color,
  danger,
  chosen,
  many,
  ...rest
}: Option & { many?: boolean }) {
  const styles = useSheet();
  const tone = danger ? 'dangerText' : 'text';
  const choiceRole = many ? 'checkbox' : 'radio';
  return (
    <Touchable
      {...rest}
      label={detail ? `${title}, ${detail}` : title}
      role={chosen === undefined ? 'button' : choiceRole}
      aria-checked={chosen}
      style={[styles.row, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={22} tone={tone} />}
      {color !== undefined && <Dot color={color} size={12} />}
      <View style={styles.words}>
        <AppText tone={tone}>{title}</AppText>
        {detail !== undefined && (
          <AppText size={12} tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {chosen && <Icon name="checkmark-circle" size={24} tone="actionText" />}
      {many && !chosen && <Icon name="ellipse-outline" size={24} tone="secondary" />}
    </Touchable>
  );
}

const useSheet = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER - 2,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action },
  words: { flex: 1 },
}));
