import { Tabs } from 'expo-router/js-tabs';
import { TABS } from '../tabs';
import { TabBar } from './TabBar';

export function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
