import { useAtomValue, useSetAtom } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useUpdateCourierState } from '../../api/courier-state.ts';
import { useActiveOrders } from '../../api/orders.ts';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { openScreenAtom } from '../../state/requested-screen.ts';
import { sessionAtom } from '../../state/session.ts';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAccountTexts } from './texts.ts';

/** The customer screens neither show offers nor report positions, so a courier needs no job and goes offline first. */
function LeaveCourierModeButton({ onPress, ...buttonProps }: ButtonProps): ReactNode {
  const translateError = useErrorTexts();
  const showErrorToast = useShowErrorToast();
  const updateState = useUpdateCourierState();
  const hasJob = Boolean(useActiveOrders('courier').data?.items.length);
  return (
    <Stack gap={6}>
      <Button
        {...buttonProps}
        isDisabled={hasJob}
        isLoading={updateState.isPending}
        onPress={() => updateState.mutate({ online: false }, { onSuccess: onPress, onError: showErrorToast })}
      />
      {hasJob && (
        <Text variant="caption" align="center">
          {translateError('courier_busy')}
        </Text>
      )}
    </Stack>
  );
}

/** Switches between a role's screens and the customer's. */
export function ModeSwitchButton({ role }: { role: 'courier' | 'merchant_staff' }): ReactNode {
  const translate = useAccountTexts();
  const openScreen = useSetAtom(openScreenAtom);
  const isCustomerMode = useAtomValue(sessionAtom)?.isCustomerMode ?? false;
  const SwitchButton = role === 'courier' && !isCustomerMode ? LeaveCourierModeButton : Button;
  return (
    <SwitchButton
      variant="tinted"
      size="large"
      icon={ArrowLeftRight}
      label={translate(`switchTo.${isCustomerMode ? role : 'customer'}`)}
      onPress={() => openScreen('/', { isCustomerMode: !isCustomerMode })}
    />
  );
}
