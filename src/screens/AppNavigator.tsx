import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { colors } from '../constants/theme';
import { useStores } from '../hooks/useAppContext';
import { useBackButton } from '../hooks/useBackButton';
import type { PageViewHandle } from '../types/page';
import { PanelScreen } from './PanelScreen';
import { SettingsScreen } from './SettingsScreen';
import { SetupScreen } from './SetupScreen';
import { StandbyScreen } from './StandbyScreen';

type Routes = Record<'Setup' | 'Panel' | 'Settings' | 'Standby', undefined>;

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'none',
};

/** Any other presentation detaches the Panel, and with it the web view. */
const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
};

interface AppNavigatorProps {
  baseScreen: 'Setup' | 'Panel';
}

/** Mirrors the stores, which decide what is on screen. Screens never navigate. */
export function AppNavigator({ baseScreen }: AppNavigatorProps): ReactNode {
  const { screen, standby } = useStores();
  const isSettingsOpen = useStore(screen, state => state.isSettingsOpen);
  const isAsleep = useStore(standby, state => state.isAsleep);
  const navigationRef = useNavigationContainerRef<Routes>();
  const visibleViewRef = useRef<PageViewHandle>(null);

  const navigationState = useMemo(() => {
    const names = [
      baseScreen,
      ...(isSettingsOpen ? ['Settings'] : []),
      ...(isAsleep ? ['Standby'] : []),
    ];
    // A constant key keeps a screen mounted across resets.
    return { routes: names.map(name => ({ name, key: name })) };
  }, [baseScreen, isSettingsOpen, isAsleep]);

  useEffect(
    () => navigationRef.resetRoot(navigationState),
    [navigationRef, navigationState],
  );

  // Subscribes after NavigationContainer does, so it receives Back first.
  useBackButton(visibleViewRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      initialState={navigationState}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Panel">
          {() => <PanelScreen visibleViewRef={visibleViewRef} />}
        </Stack.Screen>
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={OVERLAY_OPTIONS}
        />
        <Stack.Screen
          name="Standby"
          component={StandbyScreen}
          options={OVERLAY_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
