import { formatMoney } from '@superapp/domain/money.ts';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useActiveOrders } from '../../api/orders.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { NotificationNotice } from '../notifications/notification-notice.tsx';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { AvailabilityControls, AvailabilityNotice } from './availability.tsx';
import { CancellationNotices } from './cancellation-notices.tsx';
import { OrderBoard } from './order-board.tsx';
import { SetupChecklist } from './setup-checklist.tsx';
import { useMerchantOrderTexts } from './texts.ts';

export function IncomingOrdersScreen(): ReactNode {
  const translate = useMerchantOrderTexts();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const merchant = useOwnMerchant().data;
  const ordersQuery = useActiveOrders('merchant');
  const controls = merchant && <AvailabilityControls merchant={merchant} />;
  const todayTotals =
    merchant &&
    translate('todayTotals', {
      count: merchant.today.orderCount,
      sales: formatMoney(merchant.today.sales, merchant.currency),
    });

  return (
    <Screen
      width="wide"
      title={translate('orders')}
      subtitle={todayTotals}
      headerActions={
        <>
          {isWideLayout && controls}
          <Button
            variant="secondary"
            size="small"
            icon={History}
            label={translate('pastOrders')}
            onPress={() => navigation.navigate('MerchantPastOrders')}
          />
        </>
      }
    >
      {!isWideLayout && (
        <Row justify="space-between" gap={8} wrap>
          {controls}
        </Row>
      )}
      {merchant && <SetupChecklist merchant={merchant} />}
      {merchant && <AvailabilityNotice merchant={merchant} />}
      <NotificationNotice />
      <QueryContent query={ordersQuery} skeleton={<DashboardSkeleton columns={[[360], [360], [360]]} />}>
        {({ items }) => (
          <>
            <CancellationNotices orders={items} />
            <OrderBoard orders={items} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
