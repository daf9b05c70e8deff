import { useState, type ReactNode } from 'react';
import { createRequiredContext } from '../platform/create-required-context.ts';

type LaunchUrlState = [isHandled: boolean, setIsHandled: (isHandled: boolean) => void];

const [LaunchUrlContext, useLaunchUrlState] = createRequiredContext<LaunchUrlState>('LaunchUrlContext');
export { useLaunchUrlState };

/**
 * A phone reports the URL that launched the app to every navigator that mounts, such as after a change of mode or
 * account. This is not an atom, because on Android the store outlives the activity and its launch URL.
 */
export function LaunchUrlProvider({ children }: { children: ReactNode }): ReactNode {
  return <LaunchUrlContext value={useState(false)}>{children}</LaunchUrlContext>;
}
