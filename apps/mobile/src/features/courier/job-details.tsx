import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { OrderPhoto } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { EmergencyButton } from '../orders/emergency-button.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { CashNotice } from './cash-notice.tsx';
import { getJobKind, getNextJobStep, getRemainingStops, isBeforePickup } from './job-steps.ts';
import { useJobTexts } from './job-texts.ts';
import { JobTypeBadge } from './job-type-badge.tsx';
import { NextStop } from './next-stop.tsx';

function ReadinessBadge({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const { formatTime } = useTimeFormatters(order.country);
  if (order.readyAt) return <Badge tone="primary" label={translate('orderReady')} />;
  if (!order.estimatedReadyAt) return null;
  return <Badge tone="highlight" label={translate('readyAt', { time: formatTime(order.estimatedReadyAt) })} />;
}

function JobContents({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  return (
    <>
      {order.description ? <Text variant="label">{order.description}</Text> : null}
      {order.photoUrl ? <OrderPhoto photoUrl={order.photoUrl} label={translate('errandPhoto')} /> : null}
      <OrderLines order={order} hasPrices={false} />
      {order.note ? <Text color="mutedText">{translate('customerNote', { note: order.note })}</Text> : null}
    </>
  );
}

/** The contents come first until pickup, and the money after it. */
export function JobDetails({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const { maxPurchase, receiptAmount, dropoff, currency } = order;
  const legTitleKey = `${isBeforePickup(order) ? 'pickupTitle' : 'dropoffTitle'}.${getJobKind(order)}` as const;
  return (
    <>
      <Stack gap={4}>
        <Row gap={6} wrap>
          <JobTypeBadge job={order} />
          <Badge label={`#${order.number}`} />
          {order.merchant && isBeforePickup(order) && <ReadinessBadge order={order} />}
        </Row>
        <Row gap={8}>
          <Heading variant="title" aria-live="polite" flex={1}>
            {translate(getNextJobStep(order) === 'receipt' ? 'receiptTitle' : legTitleKey)}
          </Heading>
          <EmergencyButton order={order} />
        </Row>
        {getNextJobStep(order) !== 'receipt' && <NextStop order={order} />}
      </Stack>
      {isBeforePickup(order) && <JobContents order={order} />}
      {maxPurchase !== null && receiptAmount === null ? (
        <Notice
          tone="highlight"
          icon={ReceiptText}
          message={translate('spendLimit', { amount: formatMoney(maxPurchase, currency) })}
        />
      ) : (
        <CashNotice order={order} />
      )}
      {order.requiresAgeCheck && <Notice tone="highlight" icon={IdCard} message={translate('ageCheckAhead')} />}
      {!isBeforePickup(order) && <JobContents order={order} />}
      {getRemainingStops(order).pickup && dropoff && (
        <ListRow icon={Flag} title={dropoff.text} subtitle={translate('dropoff')} />
      )}
    </>
  );
}
