import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { KeepClear } from '@Components/Toast/KeepClear';
import { RADIUS, TARGET } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useWindow } from '@Hooks/useWindow';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TABS = [
  { route: 'Today', key: 'today', icon: 'sunny' },
  { route: 'Timeline', key: 'timeline', icon: 'time' },
  { route: 'Backlog', key: 'backlog', icon: 'file-tray-full' },
  { route: 'Habits', key: 'habits', icon: 'flame' },
  { route: 'Organize', key: 'organize', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { short, flat, wide } = useWindow();
  const inline = flat && wide;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <KeepClear />
      <View role="tablist" style={[styles.tabs, inline && styles.inlineTabs]}>
        {TABS.map(({ route, key, icon }) => {
          const current = state.routes[state.index]?.name === route;
          const tone = current ? 'onFill' : 'tabIdle';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={current}
              label={t(`tabs.${key}`)}
              testID={`tab-${key}`}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, short && styles.lowTab, inline && styles.inlineTab]}
            >
              {current && <View style={styles.marker} />}
              <Icon name={current ? icon : `${icon}-outline`} size={22} tone={tone} />
              <AppText size={12} tone={tone} allowFontScaling={false} style={styles.label}>
                {t(`tabs.${key}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.tabBar,
    borderTopRightRadius: RADIUS.tabBar,
    backgroundColor: colors.tabBar,
    boxShadow: colors.shadow,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560, paddingHorizontal: 8 },
  tab: {
    flexGrow: 1,
    minWidth: '16%',
    minHeight: 66,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 1,
    borderRadius: RADIUS.sheet,
  },
  lowTab: { minHeight: 56, gap: 1 },
  inlineTabs: { maxWidth: 700 },
  inlineTab: { flexDirection: 'row', minHeight: TARGET, gap: 6 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.onFill,
  },
  // Five labels share one row, so they keep their size, as those of the system's tab bars do.
  label: { fontSize: 12, lineHeight: 16 },
}));
