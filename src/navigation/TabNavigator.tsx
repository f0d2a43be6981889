import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { MapScreen } from '../screens/map/MapScreen';
import TricksScreen from '../screens/tricks/TricksScreen';
import VideosScreen from '../screens/videos/VideosScreen';
import PetHomeScreen from '../screens/pet-home/PetHomeScreen';
import type { TabParams } from '../screens/routes';
import { fonts, useTheme } from '../styles/theme';
import { PauseLoopsOnBlur } from './PauseLoopsOnBlur';

const Tab = createBottomTabNavigator<TabParams>();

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
      screenLayout={({ children }) => <PauseLoopsOnBlur>{children}</PauseLoopsOnBlur>}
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
        getComponent={() => TricksScreen}
        options={createTabOptions('Speed Tricks', 'flash', 'flash-outline')}
      />
      <Tab.Screen
        name="Videos"
        getComponent={() => VideosScreen}
        options={createTabOptions('Videos', 'play-circle', 'play-circle-outline')}
      />
      <Tab.Screen
        name="PetHome"
        getComponent={() => PetHomeScreen}
        options={createTabOptions('Pet Home', 'paw', 'paw-outline')}
      />
    </Tab.Navigator>
  );
}
