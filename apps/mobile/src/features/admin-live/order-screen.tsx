import type { OrderDetail } from '@superapp/domain/contract/admin-orders.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import Bike from 'lucide-react-native/icons/bike';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Columns } from '../../ui/columns.tsx';
import { OrderPhoto } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { usePollingOptions } from '../admin/admin-queries.ts';
import { CallButton } from '../admin/call-button.tsx';
import { formatContactDetails, useFormatContactName } from '../admin/format-contact.ts';
import { useAdminTexts } from '../admin/texts.ts';
import { TitledCard } from '../admin/titled-card.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { TitleCell } from '../back-office/title-cell.tsx';
import { OrderAmounts } from '../orders/order-amounts.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { OrderActions } from './order-actions.tsx';
import { OrderPayments } from './order-payments.tsx';
import { OrderStatusBadge } from './order-status-badge.tsx';
import { useAdminOrderTexts } from './order-texts.ts';
import { RouteCard } from './route-card.tsx';

function PeopleCard({ detail: { order, customer, courier } }: { detail: OrderDetail }): ReactNode {
  const translate = useAdminTexts();
  const translateOrder = useAdminOrderTexts();
  const formatContactName = useFormatContactName();
  const navigation = useAppNavigation();
  const { merchant, merchantId } = order;
  return (
    <TitledCard title={translateOrder('people')}>
      <Stack>
        <ListRow
          icon={User}
          title={formatContactName(customer)}
          subtitle={joinDetails(translate('customer'), formatContactDetails(customer))}
          trailing={<CallButton contact={customer} />}
        />
        {merchant && merchantId ? (
          <ListRow
            icon={Store}
            title={merchant.name}
            subtitle={joinDetails(translate('merchant'), translateOrder('viewStaff'))}
            onPress={() => navigation.navigate('AdminMerchant', { merchantId })}
          />
        ) : null}
        {courier && (
          <ListRow
            icon={Bike}
            title={formatContactName(courier)}
            subtitle={joinDetails(translate('courier'), order.courier?.vehicle.plate, formatContactDetails(courier))}
            trailing={<CallButton contact={courier} />}
          />
        )}
      </Stack>
    </TitledCard>
  );
}

function TimelineCard({ detail: { order, timeline } }: { detail: OrderDetail }): ReactNode {
  const translate = useAdminOrderTexts();
  const translateAdmin = useAdminTexts();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  return (
    <TitledCard title={translate('timeline')}>
      {timeline.map(({ type, actorRole, actorName, createdAt }, index) => (
        <Row key={index} gap={12} align="flex-start">
          <Stack
            background={index === timeline.length - 1 ? 'primary' : 'outline'}
            radius="pill"
            style={{ width: 8, height: 8, marginTop: 7 }}
          />
          <TitleCell title={translate(`event.${type}`)} detail={joinDetails(translateAdmin(actorRole), actorName)} />
          <Text variant="caption" isNumeric>
            {formatDayAndTime(createdAt)}
          </Text>
        </Row>
      ))}
    </TitledCard>
  );
}

function ContentsCard({ order }: { order: Order }): ReactNode {
  const translate = useAdminOrderTexts();
  return (
    <TitledCard title={translate('order')}>
      {order.description ? <Text>{order.description}</Text> : null}
      <OrderLines order={order} />
      {order.note ? <Text variant="caption">{translate('note', { note: order.note })}</Text> : null}
      <OrderAmounts order={order} />
      {order.rating && (
        <Text variant="caption">
          {joinDetails(translate('rating', { stars: order.rating.stars }), order.rating.comment)}
        </Text>
      )}
      {(['photoUrl', 'receiptPhotoUrl', 'proofPhotoUrl'] as const).map((key) =>
        order[key] ? <OrderPhoto key={key} photoUrl={order[key]} label={translate(key)} /> : null,
      )}
    </TitledCard>
  );
}

export function OrderScreen({ route: { params } }: ScreenProps<'AdminOrder'>): ReactNode {
  const translate = useAdminOrderTexts();
  const translateCommon = useCommonTexts();
  const query = useApiQuery('GET /admin/orders/{orderId}', { params }, { ...usePollingOptions(), staleTime: 0 });
  const order = query.data?.order;
  return (
    <Screen
      title={order ? `#${order.number}` : translate('order')}
      subtitle={
        order && joinDetails(translateCommon(`orderType.${order.type}`), translateCommon(`country.${order.country}`))
      }
      headerActions={order && <OrderStatusBadge order={order} />}
      width="wide"
    >
      <QueryContent
        query={query}
        skeleton={
          <DashboardSkeleton
            columns={[
              [220, 220],
              [110, 210, 240],
            ]}
            weights={[2, 3]}
          />
        }
      >
        {(detail) => (
          <>
            <ErrorNotice error={query.error} />
            <OrderActions detail={detail} />
            <Columns weights={[2, 3]}>
              <>
                <PeopleCard detail={detail} />
                <TimelineCard detail={detail} />
              </>
              <>
                <OrderPayments detail={detail} />
                <ContentsCard order={detail.order} />
                <RouteCard order={detail.order} />
              </>
            </Columns>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
