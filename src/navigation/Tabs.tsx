import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/screens/Home/HomeScreen';
import type { TabName } from '@/types/navigation';

import { screens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Words" component={screens.Words} />
      <Tab.Screen name="Phrasebook" component={screens.Phrasebook} />
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Stats" component={screens.Stats} />
      <Tab.Screen name="Settings" component={screens.Settings} />
    </Tab.Navigator>
  );
}
