import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Backlog } from '@Screens/Backlog/Backlog';
import { Habits } from '@Screens/Habits/Habits';
import { Organize } from '@Screens/Organize/Organize';
import { Timeline } from '@Screens/Timeline/Timeline';
import { Today } from '@Screens/Today/Today';
import type { TabParams } from '@Types/navigation';

import { TABBING } from './stacking';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator {...TABBING} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={Today} />
      <Tab.Screen name="Timeline" component={Timeline} />
      <Tab.Screen name="Backlog" component={Backlog} />
      <Tab.Screen name="Habits" component={Habits} />
      <Tab.Screen name="Organize" component={Organize} />
    </Tab.Navigator>
  );
}
