import type { Vehicle } from '@superapp/domain/contract/accounts.ts';
import type { RatingSummary } from '@superapp/domain/contract/primitives.ts';
import type { ReactNode } from 'react';
import { formatRating, joinDetails } from '../../i18n/formatters.ts';
import { Avatar } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface CourierRowProps {
  courier: { name: string; vehicle: Vehicle; rating?: RatingSummary } | null;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** Renders nothing while no courier is assigned. */
export function CourierRow({ courier, children }: CourierRowProps): ReactNode {
  if (!courier) return null;
  const { name, vehicle, rating } = courier;
  return (
    <Row gap={12} paddingY={4}>
      <Avatar name={name} />
      <Stack flex={1} gap={2}>
        <Row wrap style={{ columnGap: 8 }}>
          <Text variant="label">{name}</Text>
          <Stack border="outline" radius="badge" paddingX={6}>
            <Text variant="captionStrong">{vehicle.plate}</Text>
          </Stack>
        </Row>
        <Text variant="caption">{joinDetails(rating && formatRating(rating), vehicle.model)}</Text>
      </Stack>
      <Row gap={8}>{children}</Row>
    </Row>
  );
}
