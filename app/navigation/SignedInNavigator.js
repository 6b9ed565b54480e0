import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../components/QueryGate';
import { LAYOUT, SIZE } from '../constants/theme';
import { useDocuments } from '../hooks/useDocuments';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { HomeScreen } from '../screens/home/home';
import { DrawerMenu } from './DrawerMenu';
import { FloatingTabBar } from './FloatingTabBar';
import { navigationRef } from './openModule';
import { Prefetcher } from './Prefetcher';
import { LINKING, STACK_ROUTES, TAB_ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { ScreenLayout } from './ScreenLayout';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screenLayout: ({ children }) => <ScreenLayout>{children}</ScreenLayout>,
};
const DOCUMENT_TITLE = { enabled: false };

function TabNavigator() {
  return (
    <Tabs.Navigator {...NAVIGATOR_PROPS} tabBar={(props) => <FloatingTabBar {...props} />}>
      {Object.keys(TAB_ROUTES).map((name) => (
        <Tabs.Screen key={name} name={name} component={name === 'Home' ? HomeScreen : RouteScreen} />
      ))}
    </Tabs.Navigator>
  );
}

function StackNavigator() {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.keys(STACK_ROUTES).map((name) => (
        <Stack.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Stack.Navigator>
  );
}

export function SignedInNavigator() {
  const instituteQuery = useDocuments('institute');
  const isWideScreen = useIsWideScreen();
  if (instituteQuery.status !== 'ready') {
    return (
      <View style={[LAYOUT.fill, LAYOUT.center]}>
        <QueryState query={instituteQuery} />
      </View>
    );
  }
  // The edge swipe belongs to the stack's back gesture.
  const drawerOptions = {
    headerShown: false,
    swipeEnabled: false,
    drawerType: isWideScreen ? 'permanent' : 'front',
    drawerStyle: styles.drawer,
  };
  return (
    <NavigationContainer ref={navigationRef} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Drawer.Navigator screenOptions={drawerOptions} drawerContent={(props) => <DrawerMenu {...props} />}>
        <Drawer.Screen name="Main" component={StackNavigator} />
      </Drawer.Navigator>
      <Prefetcher />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ drawer: { width: SIZE.drawer } });
