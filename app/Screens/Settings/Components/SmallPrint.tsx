import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { APP_NAME } from '@Constants/Brand';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheet } from '../styles';

function Pledge({ icon, text }: { icon: IconName; text: string }) {
  const styles = useSheet();
  return (
    <View style={styles.note}>
      <Icon name={icon} tone="secondary" />
      <AppText size={14} tone="secondary" weight="regular" style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

export function SmallPrint() {
  const { t } = useTranslation();
  const styles = useSheet();
  return (
    <>
      <Pledge icon="lock-closed-outline" text={t('settings.privacy')} />
      <Pledge icon="phone-portrait-outline" text={t('settings.moving')} />
      <AppText size={12} tone="secondary" testID="settings-version" style={styles.version}>
        {t('settings.version', { app: APP_NAME, version: Constants.expoConfig?.version })}
      </AppText>
    </>
  );
}
