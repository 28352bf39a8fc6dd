import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { FolderScreen } from '../screens/folders/FolderScreen';
import { FoldersScreen } from '../screens/folders/FoldersScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UpcomingScreen } from '../screens/upcoming/UpcomingScreen';
import type { FoldersParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const FoldersStack = createNativeStackNavigator<FoldersParams>();

function FoldersNavigator(): ReactNode {
  return (
    <FoldersStack.Navigator screenOptions={{ headerShown: false }}>
      <FoldersStack.Screen name="FolderOverview" component={FoldersScreen} />
      <FoldersStack.Screen name="Folder" component={FolderScreen} />
    </FoldersStack.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Upcoming" component={UpcomingScreen} />
      <Tabs.Screen name="Folders" component={FoldersNavigator} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
