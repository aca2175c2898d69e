import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import { promptForCalendar, useCalendarStore } from '@Stores/calendarStore';
import { services } from '@Stores/services';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SplitRow } from './SplitRow';
import { useSinglePress } from './useSinglePress';

function AccessBanner() {
  const { t } = useTranslation();
  const styles = useSheet();
  const { wash } = useTheme().tint();
  const { short } = useWindow();
  const prompt = useSinglePress(promptForCalendar);
  const ask = t('calendarAccess.ask');
  const promise = !short && t('calendarAccess.promise');
  const show = t('calendarAccess.show');
  const pill = (
    <View style={styles.pill}>
      <AppText size={14} tone="onFill">
        {show}
      </AppText>
    </View>
  );
  return (
    <Touchable
      label={[ask, promise, show].filter(Boolean).join(' ')}
      testID="calendar-banner"
      onPress={prompt}
      style={[styles.notice, styles.banner, { backgroundColor: wash }]}
    >
      <SplitRow controls={pill}>
        <Icon name="calendar-outline" size={22} tone="actionText" />
        <View style={styles.words}>
          <AppText size={14}>{ask}</AppText>
          {promise && (
            <AppText size={12} tone="secondary">
              {promise}
            </AppText>
          )}
        </View>
      </SplitRow>
    </Touchable>
  );
}

function DeniedNote() {
  const { t } = useTranslation();
  const styles = useSheet();
  const link = (
    <Button
      kind="link"
      title={t('calendarAccess.openSettings')}
      onPress={() => void services().calendar.openSettings()}
    />
  );
  return (
    <SplitRow controls={link} style={styles.notice}>
      <Icon name="calendar-outline" size={16} tone="secondary" />
      <AppText size={12} tone="secondary" style={styles.words}>
        {t('calendarAccess.denied')}
      </AppText>
    </SplitRow>
  );
}

/** The way to calendar access while there is none. It is the only place that prompts. */
export function CalendarNotice() {
  const access = useCalendarStore((state) => state.access);
  if (access === 'undetermined') return <AccessBanner />;
  return access === 'denied' ? <DeniedNote /> : null;
}

const useSheet = themedStyles((colors) => ({
  notice: { paddingHorizontal: 12, borderRadius: RADIUS.card, backgroundColor: colors.card },
  banner: { paddingVertical: 6 },
  words: { flex: 1 },
  pill: {
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
}));
