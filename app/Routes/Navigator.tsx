import { OverlayHost } from '@Components/Overlays/OverlayHost';
import { APP_NAME } from '@Constants/Brand';
import { useTheme } from '@Contexts/ThemeContext';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ArchivedHabits } from '@Screens/ArchivedHabits/ArchivedHabits';
import { DoneTasks } from '@Screens/DoneTasks/DoneTasks';
import { HabitDetail } from '@Screens/HabitDetail/HabitDetail';
import { HabitEditor } from '@Screens/HabitEditor/HabitEditor';
import { Settings } from '@Screens/Settings/Settings';
import { TaskEditor } from '@Screens/TaskEditor/TaskEditor';
import { abandonDrag } from '@Screens/Timeline/Drag/dragStore';
import { onBack } from '@Services/backButton';
import { stopSelecting } from '@Stores/backlogStore';
import { dismissTopOverlay } from '@Stores/overlayStore';
import { hideToast } from '@Stores/toast';
import type { StackParams } from '@Types/navigation';
import { useEffect, useMemo } from 'react';

import { STACKING } from './stacking';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function Navigator() {
  const { colors, scheme } = useTheme();
  const navigation = useNavigationContainerRef();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, scheme],
  );

  useEffect(
    () =>
      onBack((by) => {
        if (abandonDrag() || dismissTopOverlay() || stopSelecting()) return true;
        // Back leads on to the first tab, while Escape only closes.
        if (by === 'escape' && navigation.getRootState()?.index === 0) {
          hideToast();
          return true;
        }
        if (!navigation.canGoBack()) return false;
        navigation.goBack();
        return true;
      }),
    [navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <OverlayHost>
        <Stack.Navigator {...STACKING}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="TaskEditor" component={TaskEditor} />
          <Stack.Screen name="DoneTasks" component={DoneTasks} />
          <Stack.Screen name="HabitDetail" component={HabitDetail} />
          <Stack.Screen name="HabitEditor" component={HabitEditor} />
          <Stack.Screen name="ArchivedHabits" component={ArchivedHabits} />
          <Stack.Screen name="Settings" component={Settings} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
