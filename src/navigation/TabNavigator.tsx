import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { lazy, Suspense, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { MapScreen } from '../screens/map/MapScreen';
import type { TabParams } from '../screens/routes';
import { fonts, useTheme } from '../styles/theme';

const Tab = createBottomTabNavigator<TabParams>();

const TricksScreen = lazy(() => import('../screens/tricks/TricksScreen'));
const VideosScreen = lazy(() => import('../screens/videos/VideosScreen'));
const PetHomeScreen = lazy(() => import('../screens/pet-home/PetHomeScreen'));

const TAB_BAR_HEIGHT = 66;

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} color={color} size={28} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <Suspense>{children}</Suspense>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.primaryText,
        tabBarInactiveTintColor: theme.mutedText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.heading, fontWeight: 'normal', fontSize: 13, lineHeight: 18 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
      }}
    >
      <Tab.Screen name="Map" component={MapScreen} options={createTabOptions('Map', 'map', 'map-outline')} />
      <Tab.Screen
        name="Tricks"
        component={TricksScreen}
        options={createTabOptions('Speed Tricks', 'flash', 'flash-outline')}
      />
      <Tab.Screen
        name="Videos"
        component={VideosScreen}
        options={createTabOptions('Videos', 'play-circle', 'play-circle-outline')}
      />
      <Tab.Screen
        name="PetHome"
        component={PetHomeScreen}
        options={createTabOptions('Pet Home', 'paw', 'paw-outline')}
      />
    </Tab.Navigator>
  );
}
