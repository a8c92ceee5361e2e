import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {findById} from '../rules/Lists';
import {useAppState, useServices, useStoreApi} from '../state/Hooks';
import {useTheme} from '../Theme';
import {Overlays} from './Overlays';
import {pages, sheets, tabs} from './Routes';
import {TabBar} from './TabBar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();
const fill = {flex: 1};

// In a browser, the Tab key could otherwise reach a screen that is behind another.
function Scene({children}) {
  return (
    <View inert={!useIsFocused()} style={fill}>
      {children}
    </View>
  );
}

const renderScene = ({children}) => <Scene>{children}</Scene>;
const renderTabBar = (props) => <TabBar {...props} />;
const noDocumentTitle = {enabled: false};

const screensOf = ({Screen}, routes) =>
  Object.entries(routes).map(([name, props]) => <Screen key={name} name={name} {...props} />);

function Tabs({navigation}) {
  const {notifier} = useServices();
  const store = useStoreApi();

  // The tabs stay mounted under every other screen, so they are the ones to hear of tapped reminders.
  useEffect(
    () =>
      notifier.onPress(({productId}) =>
        findById(store.getState().products, productId)
          ? navigation.navigate('Product', {productId})
          : navigation.popTo('Tabs', {screen: 'Summary'}),
      ),
    [notifier, store, navigation],
  );

  return (
    <Tab.Navigator screenLayout={renderScene} tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {screensOf(Tab, tabs)}
    </Tab.Navigator>
  );
}

function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function Navigation() {
  const ready = useAppState((state) => state.ready);
  const container = useNavigationContainerRef();
  const still = useReducedMotion() && {animation: 'none'};
  const {isDark, colors} = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.background}};
  }, [isDark, colors]);

  return (
    ready && (
      <NavigationContainer ref={container} theme={theme} documentTitle={noDocumentTitle}>
        <Stack.Navigator screenLayout={renderScene} screenOptions={{headerShown: false, cardStyle: fill, ...still}}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {screensOf(Stack, pages)}
          <Stack.Group screenOptions={{presentation: 'transparentModal'}}>{screensOf(Stack, sheets)}</Stack.Group>
        </Stack.Navigator>
        <Overlays container={container} />
      </NavigationContainer>
    )
  );
}
