import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { SHARED_ORDER_SCREEN } from '../features/shared-order/routes.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { joinDetails } from '../i18n/formatters.ts';
import { useServices } from '../platform/services.ts';
import { ScreenBoundary } from '../ui/screen-boundary.tsx';
import { useColors, useIsDarkTheme, useIsWideLayout } from '../ui/theme.ts';
import { useLaunchUrlState } from './launch-url.tsx';
import { RequestedScreenOpener } from './requested-screen-opener.ts';
import type { ScreenDefinition, StackParamList, TabDefinition } from './routes.ts';
import { TabBar } from './tab-bar.tsx';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

interface RoleNavigatorProps {
  /** Without tabs, the first screen is the root. Both arrays must be constants. */
  tabs?: readonly TabDefinition[];
  screens: readonly ScreenDefinition[];
  sidebarHeader?: ReactNode;
  /** Mounted beside the screens for as long as the role is active, with access to navigation. */
  children?: ReactNode;
}

const IS_WEB = Platform.OS === 'web';
/**
 * On the web, a screen below an opaque one gets `display: none`. Its lists then measure empty rows, so they mount
 * every row, fetch every page and lose their scroll offset. A screen below a transparent one keeps its layout.
 */
const STACK_OPTIONS = { headerShown: false, presentation: IS_WEB ? 'transparentModal' : 'card' } as const;
/** Unlike `visibility`, this is not inherited, so the browser does not restyle the whole screen. */
const INVISIBLE_STYLE = { contentVisibility: 'hidden' } as ViewStyle;

/** On the web, an unfocused tab or screen keeps its layout, but is invisible and out of the tab order. */
function SceneLayout({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused() && IS_WEB;
  const webProps = { inert: isCovered };
  return (
    <View {...webProps} style={[{ flex: 1, backgroundColor: useColors().background }, isCovered && INVISIBLE_STYLE]}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

function TabNavigator({
  tabs,
  sidebarHeader,
}: {
  tabs: readonly TabDefinition[];
  sidebarHeader: ReactNode;
}): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: useIsWideLayout() ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <SceneLayout>{children}</SceneLayout>}
      tabBar={(props) => <TabBar {...props} tabs={tabs} sidebarHeader={sidebarHeader} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function mapNamesToPaths(definitions: readonly { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(definitions.map(({ name, path }) => [name, path]));
}

/** Builds one role's navigation and URLs from the tabs and screens that its features define. */
export function RoleNavigator({ tabs, screens: roleScreens, sidebarHeader, children }: RoleNavigatorProps): ReactNode {
  const { basePath, linkPrefixes } = useServices();
  const translate = useCommonTexts();
  const colors = useColors();
  const isDark = useIsDarkTheme();

  const [isReady, setIsReady] = useState(false);
  const [isLaunchUrlHandled, setIsLaunchUrlHandled] = useLaunchUrlState();
  // A share link opens for every role, and without a session.
  const screens = useMemo(() => [...roleScreens, SHARED_ORDER_SCREEN], [roleScreens]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors, card: colors.background } }),
    [colors, isDark],
  );
  const linking = useMemo(
    (): LinkingOptions<StackParamList> => ({
      prefixes: linkPrefixes,
      getInitialURL: isLaunchUrlHandled ? () => null : undefined,
      config: {
        path: basePath || undefined,
        initialRouteName: tabs ? 'Tabs' : screens[0]?.name,
        screens: { ...(tabs && { Tabs: { screens: mapNamesToPaths(tabs) } }), ...mapNamesToPaths(screens) },
      },
    }),
    [basePath, linkPrefixes, isLaunchUrlHandled, tabs, screens],
  );

  function handleReady(): void {
    setIsReady(true);
    // Sign-in and onboarding have no tabs, and leave the URL to the navigator that follows them.
    if (tabs) setIsLaunchUrlHandled(true);
  }

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={handleReady}
      documentTitle={{
        formatter: (options) => joinDetails(options?.title as string | undefined, translate('appName')),
      }}
    >
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={({ children: screen }) => <SceneLayout>{screen}</SceneLayout>}
      >
        {tabs && (
          <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} sidebarHeader={sidebarHeader} />}</Stack.Screen>
        )}
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
      {isReady && <RequestedScreenOpener />}
    </NavigationContainer>
  );
}
