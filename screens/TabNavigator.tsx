import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppColorScheme, usePalette } from '../contexts/theme';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';
import type { RouteName } from '../routes';
import type { Palette } from '../theme';
import { StackNavigator } from './StackNavigator';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const TABS: { label: string; icon: IconName; rootRoute: RouteName }[] = [
  { label: 'Tune', icon: 'tune-vertical', rootRoute: 'Tune' },
  { label: 'Practice', icon: 'metronome', rootRoute: 'Practice' },
  { label: 'Rig', icon: 'amplifier', rootRoute: 'Boards' },
  { label: 'Bench', icon: 'ruler', rootRoute: 'Bench' },
  { label: 'More', icon: 'dots-horizontal', rootRoute: 'More' },
];

function buildNavigationTheme(palette: Palette, isDark: boolean): Theme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      background: palette.ground,
      card: palette.panel,
      text: palette.text,
      border: palette.panel,
      notification: palette.bad,
    },
  };
}

export function TabNavigator() {
  const palette = usePalette();
  const isDark = useAppColorScheme() === 'dark';
  const insets = useSafeAreaInsets();
  return (
    <NavigationContainer theme={buildNavigationTheme(palette, isDark)}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ label, icon, rootRoute }) => (
          <Tabs.Screen
            key={label}
            name={`${label}Tab`}
            options={{
              tabBarAccessibilityLabel: label,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} color={focused ? 'accent' : 'dim'} />
              ),
              tabBarLabel: ({ focused }) => (
                <Text variant="annotation" color={focused ? 'accent' : 'dim'}>
                  {label}
                </Text>
              ),
            }}
          >
            {() => <StackNavigator rootRoute={rootRoute} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
