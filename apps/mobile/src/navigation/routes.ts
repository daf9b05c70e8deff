import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconComponent } from '../ui/icon.tsx';

/**
 * The parameters of every stack screen, by name. Each feature adds its screens by module augmentation in its
 * `routes.ts`. Parameters are strings, because they are part of the screen's URL.
 */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<Record<string, undefined>> | undefined;
}

export type ScreenName = keyof ScreenParams;
/** A mapped copy, because React Navigation's constraint does not accept an interface. */
export type StackParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<StackParamList, Name>;
  navigation: AppNavigation;
}

export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name;
    /** The URL path, such as `orders/:orderId`. Other parameters become its query string. */
    path: string;
    component: ComponentType<ScreenProps<Name>>;
  };
}[ScreenName];

export interface TabDefinition {
  name: string;
  /** The first tab of a role has the empty path. */
  path: string;
  component: ComponentType;
  icon: IconComponent;
  useLabel: () => string;
  /** A number shown on the tab while it is above zero. */
  useBadgeCount?: () => number;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes every stack screen and shows the tab. */
export function showTab(navigation: AppNavigation, tabName: string): void {
  navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
