import { useAtomValue } from 'jotai';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { sessionAtom, useUser } from '../../state/session.ts';
import { Columns } from '../../ui/columns.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { Avatar, Illustration } from '../../ui/images.tsx';
import { Card, Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { NotificationNotice } from '../notifications/notification-notice.tsx';
import { formatPhone } from '../sign-in/format-phone.ts';
import { AccountDetails } from './account-details.tsx';
import { ModeSwitchButton } from './mode-switch-button.tsx';
import { REQUESTABLE_ROLES, ROLE_ILLUSTRATIONS } from './roles.ts';
import { RoleRequestNotice } from './role-request-notice.tsx';
import { useAccountSummaryTexts } from './summary-texts.ts';
import { useAccountTexts } from './texts.ts';
import { useSignOut } from './use-sign-out.ts';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={8}>
      <Heading variant="captionStrong" color="mutedText">
        {title}
      </Heading>
      <Card gap={0} paddingY={4}>
        {children}
      </Card>
    </Stack>
  );
}

export function ProfileScreen(): ReactNode {
  const translate = useAccountTexts();
  const translateSummary = useAccountSummaryTexts();
  const navigation = useAppNavigation();
  const requestConfirmation = useRequestConfirmation();
  const hasUnsentChanges = useQueuedWrites().length > 0;
  const signOut = useSignOut();
  const { name, phone, email, role, roleRequest } = useUser();
  const hasCustomerScreens = useAtomValue(sessionAtom)?.isCustomerMode || role === 'customer';

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('signOutTitle'),
      message: translate(hasUnsentChanges ? 'signOutUnsentMessage' : 'signOutMessage'),
      confirmLabel: translate('signOut'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <Screen title={translateSummary('profile')} width="wide">
      <Row gap={16}>
        <Avatar name={name} size={64} />
        <Stack flex={1}>
          <Text variant="heading">{name}</Text>
          <Text color="mutedText">{email ?? formatPhone(phone ?? '')}</Text>
        </Stack>
      </Row>
      <NotificationNotice />
      <RoleRequestNotice showsRejection />
      {(role === 'courier' || role === 'merchant_staff') && <ModeSwitchButton role={role} />}
      <Columns>
        <Section title={translate('accountSection')}>
          <AccountDetails />
          {hasCustomerScreens && (
            <ListRow
              icon={CreditCard}
              title={translate('paymentMethods')}
              onPress={() => navigation.navigate('PaymentMethods')}
            />
          )}
        </Section>
        <>
          {role === 'customer' && roleRequest?.status !== 'pending' && (
            <Section title={translate('workSection')}>
              {REQUESTABLE_ROLES.map((requestedRole) => (
                <ListRow
                  key={requestedRole}
                  leading={<Illustration name={ROLE_ILLUSTRATIONS[requestedRole]} size={32} />}
                  title={translate(`role.${requestedRole}`)}
                  subtitle={translate(`roleHint.${requestedRole}`)}
                  onPress={() => navigation.navigate('RoleRequest', { role: requestedRole })}
                />
              ))}
            </Section>
          )}
          <Section title={translate('moreSection')}>
            <ListRow icon={Info} title={translate('credits')} onPress={() => navigation.navigate('Credits')} />
            <ListRow icon={LogOut} title={translate('signOut')} onPress={() => void confirmSignOut()} />
            <ListRow
              icon={Trash}
              color="danger"
              title={translate('deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}
