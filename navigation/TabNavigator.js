import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {ProfileScreen} from '../components/Account/ProfileScreen';
import {useTimeZoneSync} from '../components/Account/useTimeZoneSync';
import {HomeScreen} from '../components/Home/HomeScreen';
import {LibraryScreen} from '../components/Library/LibraryScreen';
import {TeamScreen} from '../components/Team/TeamScreen';
import {queryClient} from '../services/api/queryClient';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false, title: 'Rallyline'};
// Tabs stay mounted, so their queries would not otherwise refetch when the user returns.
const SCREEN_LISTENERS = {
  focus: () => queryClient.refetchQueries({type: 'active', stale: true}, {cancelRefetch: false}),
};

export function TabNavigator() {
  useTimeZoneSync();
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenListeners={SCREEN_LISTENERS}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
