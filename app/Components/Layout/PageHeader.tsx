import { GUTTER, TARGET } from '@Constants/Layout';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../Controls/IconButton';

interface PageHeaderProps {
  title?: string;
  color?: string;
  /** Shows the way back, in place of `left`. */
  back?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

export function PageHeader({ title, color, back, left, right }: PageHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {back ? (
          <IconButton
            bare
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          left
        )}
      </View>
      {title !== undefined && (
        <AppText role="heading" level={1} size={24} color={color} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An icon button's tile sits 4 inside its target.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingTop: 8,
    paddingBottom: 6,
    paddingHorizontal: GUTTER - 4,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: TARGET, flexDirection: 'row', alignItems: 'center' },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
});
