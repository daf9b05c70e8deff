import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDescribeError } from '../i18n/describe-error.ts';
import { createRequiredContext } from '../platform/create-required-context.ts';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTENT_WIDTHS, SCREEN_MARGIN, useIsWideLayout, useTouchTargetSize } from './theme.ts';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useShowToast] = createRequiredContext<(message: string) => void>('ToastContext');
export { useShowToast };

/** For failures of actions that have no form to show an error in. */
export function useShowErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  const describeError = useDescribeError();
  return useCallback((error) => showToast(describeError(error)), [showToast, describeError]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  // The toast covers the title but not the back button, because the content below it shows the action's result.
  const backButtonWidth = useTouchTargetSize() + 8;
  const offset = useIsWideLayout() ? 16 : 8;
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <Stack
        role="status"
        align="center"
        paddingX={SCREEN_MARGIN}
        style={{ position: 'absolute', top: top + offset, left: backButtonWidth, right: 0, pointerEvents: 'none' }}
      >
        {toast && (
          <Stack
            background="text"
            radius="control"
            paddingX={16}
            paddingY={12}
            hasShadow
            style={{ maxWidth: CONTENT_WIDTHS.narrow }}
          >
            <Text variant="label" color="background">
              {toast.message}
            </Text>
          </Stack>
        )}
      </Stack>
    </ToastContext>
  );
}
