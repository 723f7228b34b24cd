import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { useRole } from '../hooks/useRole';
import { BottomTabs } from './BottomTabs';
import { TABS, type Directory } from './links';
import type { ListedRoute } from './routes/types';
import { SettingContext } from './useGo';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function Screen({ route, params }: { route: ListedRoute; params: unknown }): ReactNode {
  const role = useRole();
  const isFocused = useIsFocused();
  // A page opened by a link has its destination beneath it, which need not be drawn until someone goes back.
  const [wasSeen, setSeen] = useState(false);
  if (isFocused && !wasSeen) setSeen(true);
  if (!wasSeen) return null;
  // In a browser the other tabs would stay within reach of the keyboard.
  const isHidden = !isFocused && Platform.OS === 'web';
  const setting = { role: route.role ?? role, isDestination: !!route.tab, isFullScreen: !!route.fullScreen };
  return (
    <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
      <SettingContext value={setting}>
        <ErrorBoundary>
          <route.component params={params as never} />
        </ErrorBoundary>
      </SettingContext>
    </View>
  );
}

function Destinations({ directory }: { directory: Directory }): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <BottomTabs directory={directory} active={state.routeNames[state.index]} />}
    >
      {directory.tabs.map((route) => (
        <Tabs.Screen key={route.name} name={route.name} options={{ title: route.title }}>
          {(props) => <Screen route={route} params={props.route.params} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/** Every role's destinations in one tab navigator, with pages stacked on top. */
export function RootStack({ directory }: { directory: Directory }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={TABS}>{() => <Destinations directory={directory} />}</Stack.Screen>
      {directory.pages.map((route) => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          options={{ title: route.title, gestureEnabled: !route.fullScreen }}
        >
          {(props) => <Screen route={route} params={props.route.params} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
