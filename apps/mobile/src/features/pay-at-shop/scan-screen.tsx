import { useIsFocused } from '@react-navigation/native';
import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { decodePayCode } from '@superapp/domain/pay-code.ts';
import { useQueryClient } from '@tanstack/react-query';
import Joi from 'joi';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { Suspense, useState, type ReactNode } from 'react';
import { useApiMutation, type ApiMutation } from '../../api/mutations.ts';
import { createQueryKey } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useOpenSettingsAction } from '../../ui/use-open-settings-action.ts';
import { usePayAtShopTexts } from './texts.ts';

const PAY_CODE_SCHEMA = Joi.object<{ payCode: string }>({ payCode: createTextRule(LIMITS.payCodeLength) });
const VIEWFINDER_HEIGHT = 320;
const TARGET_SIZE = 220;

/** Checks a code with the server and opens its confirmation under the short code, which suits a URL. */
function useOpenPayCode(): ApiMutation<'POST /pay-codes/resolve'> {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useApiMutation('POST /pay-codes/resolve', {
    onSuccess: (details, { body }) => {
      const payCode = decodePayCode(body.payCode).code;
      queryClient.setQueryData(createQueryKey('POST /pay-codes/resolve', { body: { payCode } }), details);
      navigation.navigate('ConfirmPayment', { payCode });
    },
  });
}

function Viewfinder(): ReactNode {
  const translate = usePayAtShopTexts();
  const { QrScanner } = useServices();
  const openPayCode = useOpenPayCode();
  const [isCameraAvailable, setIsCameraAvailable] = useState(true);
  const openSettingsAction = useOpenSettingsAction(() => setIsCameraAvailable(true));

  if (!isCameraAvailable)
    return (
      <Notice tone="highlight" icon={CameraOff} message={translate('cameraUnavailable')} action={openSettingsAction} />
    );
  if (openPayCode.error)
    return (
      <Stack>
        <ErrorNotice error={openPayCode.error} />
        <EmptyState
          illustration="warning"
          title={translate('nothingCharged')}
          action={{ label: translate('scanAgain'), onPress: openPayCode.reset }}
        />
      </Stack>
    );
  return (
    <Stack gap={12}>
      <Stack background="surface" radius="sheet" style={{ height: VIEWFINDER_HEIGHT, overflow: 'hidden' }}>
        {openPayCode.isIdle ? (
          <Suspense fallback={<LoadingState />}>
            <QrScanner
              // Text beyond the limit cannot be a pay code. Its prefix is still reported as foreign or damaged.
              onScan={(text) => openPayCode.mutate({ body: { payCode: text.slice(0, LIMITS.payCodeLength) } })}
              onUnavailable={() => setIsCameraAvailable(false)}
            />
            <Stack
              border="codeBackground"
              radius="sheet"
              style={{
                position: 'absolute',
                alignSelf: 'center',
                top: (VIEWFINDER_HEIGHT - TARGET_SIZE) / 2,
                width: TARGET_SIZE,
                height: TARGET_SIZE,
                borderWidth: 3,
                pointerEvents: 'none',
              }}
            />
          </Suspense>
        ) : (
          <LoadingState />
        )}
      </Stack>
      <Text color="mutedText" align="center">
        {translate('scanHint')}
      </Text>
    </Stack>
  );
}

export function ScanScreen(): ReactNode {
  const translate = usePayAtShopTexts();
  const translateCommon = useCommonTexts();
  const isFocused = useIsFocused();
  const openPayCode = useOpenPayCode();
  const form = useAppForm({
    schema: PAY_CODE_SCHEMA,
    defaultValues: { payCode: '' },
    onSubmit: (body) => openPayCode.mutateAsync({ body }),
  });
  return (
    <Screen title={translate('title')} footer={<SubmitButton form={form} label={translateCommon('continue')} />}>
      {isFocused && <Viewfinder />}
      <FormTextField
        control={form.control}
        name="payCode"
        label={translate('merchantCode')}
        hint={translate('merchantCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
