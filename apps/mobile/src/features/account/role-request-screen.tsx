import type { ReactNode } from 'react';
import { showTab, type ScreenProps } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { RoleRequestForm } from './role-request-forms.tsx';
import { useAccountTexts } from './texts.ts';
import { useSendRoleRequest } from './use-send-role-request.ts';

export function RoleRequestScreen({ route, navigation }: ScreenProps<'RoleRequest'>): ReactNode {
  const translate = useAccountTexts();
  const sendRequest = useSendRoleRequest();
  const role = route.params.role === 'courier' ? 'courier' : 'merchant_staff';
  return (
    <RoleRequestForm
      role={role}
      country={useCountry().code}
      onSubmit={async (body) => {
        await sendRequest.mutateAsync({ body });
        showTab(navigation, 'Profile');
      }}
    >
      {(fields, footer) => (
        <Screen title={translate(`requestTitle.${role}`)} footer={footer}>
          <Text color="mutedText">{translate('requestSubtitle')}</Text>
          {fields}
        </Screen>
      )}
    </RoleRequestForm>
  );
}
