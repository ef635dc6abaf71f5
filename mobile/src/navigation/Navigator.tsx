import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useMember } from '../auth/account';
import { Boundary } from '../components/Boundary';
import { useResumeUploads } from '../photos/uploads';
import { screensFor } from './registry';
import { isTab, TAB_NAMES, TABS } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Each screen draws its own header, which then looks the same everywhere.
const SHARED = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => (
    <Boundary>{children}</Boundary>
  ),
};

function BottomSlots(): ReactElement {
  const screens = screensFor(useMember().role);
  return (
    <Tabs.Navigator
      {...SHARED}
      // A browser's Back retraces every step; a phone's visits each slot once.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.flatMap((tab) =>
        screens.filter(({ name }) => name === tab),
      ).map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  useResumeUploads();
  const screens = screensFor(useMember().role).filter(
    ({ name }) => !isTab(name),
  );
  return (
    <Stack.Navigator {...SHARED}>
      <Stack.Screen name={TABS} component={BottomSlots} />
      {screens.map(({ name, component }) => (
        // Another record is another screen, so no form carries its state over.
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getId={({ params }) => (params as { id?: string } | undefined)?.id}
        />
      ))}
    </Stack.Navigator>
  );
}
