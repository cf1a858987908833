import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { SnapshotsScreen } from '../screens/snapshots/SnapshotsScreen';
import { NewEntryButton } from '../screens/entry/NewEntryButton';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} centerButton={<NewEntryButton />} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Snapshots" component={SnapshotsScreen} />
      <Tab.Screen name="Transactions" component={TransactionsScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
    </Tab.Navigator>
  );
}
