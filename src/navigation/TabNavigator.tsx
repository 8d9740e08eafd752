import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useReminderNavigation } from '../hooks/account/useReminderNavigation';
import { AccountScreen } from '../screens/account/AccountScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MockExamsScreen } from '../screens/mockExams/MockExamsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { SubjectsScreen } from '../screens/subjects/SubjectsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  useReminderNavigation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Subjects" component={SubjectsScreen} />
      <Tab.Screen name="MockExams" component={MockExamsScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
