import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDescribeError } from '../i18n/describe-error.ts';
import { createRequiredContext } from '../platform/create-required-context.ts';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTENT_WIDTHS, SCREEN_MARGIN } from './theme.ts';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useShowToast] = createRequiredContext<(message: string) => void>('ToastContext');
export { useShowToast };
const ToastMessageContext = createContext<string | undefined>(undefined);

/** For failures of actions that have no form to show an error in. */
export function useShowErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  const describeError = useDescribeError();
  return useCallback((error) => showToast(describeError(error)), [showToast, describeError]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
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
      <ToastMessageContext value={toast?.message}>{children}</ToastMessageContext>
    </ToastContext>
  );
}

/**
 * Takes no space, and floats the toast above its own position. Screens and sheets put it below their content, so that
 * the toast is clear of the title, the footer, the tab bar and the keyboard. Only the frontmost outlet is active.
 */
export function ToastOutlet({ isActive }: { isActive: boolean }): ReactNode {
  const message = use(ToastMessageContext);
  return (
    <Stack style={{ pointerEvents: 'none' }}>
      <Stack
        role="status"
        align="center"
        paddingX={SCREEN_MARGIN}
        style={{ position: 'absolute', bottom: 12, left: 0, right: 0 }}
      >
        {isActive && message ? (
          <Stack
            background="text"
            radius="control"
            paddingX={16}
            paddingY={12}
            hasShadow
            style={{ maxWidth: CONTENT_WIDTHS.narrow }}
          >
            <Text variant="label" color="background">
              {message}
            </Text>
          </Stack>
        ) : null}
      </Stack>
    </Stack>
  );
}
