import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatDistance, joinDetails } from '../../i18n/formatters.ts';
import { IrreversibleButton } from '../../ui/button.tsx';
import { Avatar } from '../../ui/images.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { QueryContent, SkeletonRows } from '../../ui/states.tsx';
import { useAdminAction, usePollingOptions } from '../admin/admin-queries.ts';
import { useAdminOrderTexts } from './order-texts.ts';

export function ReassignSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useAdminOrderTexts();
  const translateCommon = useCommonTexts();
  const params = { orderId: order.id };
  const couriers = useApiQuery(
    'GET /admin/orders/{orderId}/eligible-couriers',
    { params },
    { ...usePollingOptions(), staleTime: 0 },
  );
  const reassignOrder = useAdminAction('POST /admin/orders/{orderId}/reassign', { onSuccess: onClose });
  const [courierId, setCourierId] = useState<string>();
  // A selected courier leaves the list by taking another job or going offline.
  const hasSelection = courierId
    ? couriers.data?.items.some(({ id }) => id === courierId)
    : couriers.data && order.courierId;
  const title = translate(order.courierId ? 'reassign' : 'assign');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={reassignOrder.error} />
          <IrreversibleButton
            label={hasSelection ? title : translate('chooseCourier')}
            isDisabled={!hasSelection}
            isLoading={reassignOrder.isPending}
            onPress={() => reassignOrder.mutate({ params, body: { courierId } })}
          />
        </>
      }
    >
      <QueryContent query={couriers} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <>
            <Stack role="radiogroup" aria-label={title}>
              {order.courierId !== null && (
                <ChoiceRow
                  role="radio"
                  title={translate('returnToDispatch')}
                  subtitle={translate('returnToDispatchHint')}
                  isSelected={!courierId}
                  onPress={() => setCourierId(undefined)}
                />
              )}
              {items.map(({ id, name, vehicleClass, distanceKm }) => (
                <ChoiceRow
                  key={id}
                  role="radio"
                  leading={<Avatar name={name} />}
                  title={name}
                  subtitle={joinDetails(
                    translateCommon(`vehicleClass.${vehicleClass}`),
                    translate('pickupDistance', { distance: formatDistance(distanceKm) }),
                  )}
                  isSelected={id === courierId}
                  onPress={() => setCourierId(id)}
                />
              ))}
            </Stack>
            {items.length === 0 && <Notice tone="highlight" message={translate('noEligibleCouriers')} />}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
