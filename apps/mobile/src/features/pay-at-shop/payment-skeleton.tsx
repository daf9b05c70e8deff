import type { ReactNode } from 'react';
import { Skeleton, SkeletonGroup } from '../../ui/states.tsx';

export function PaymentSkeleton(): ReactNode {
  return (
    <SkeletonGroup align="center" gap={16} paddingY={12}>
      <Skeleton width={88} height={88} />
      <Skeleton width={220} height={28} />
      <Skeleton width={110} height={20} />
      <Skeleton width="100%" height={56} />
      <Skeleton width="100%" height={88} />
    </SkeletonGroup>
  );
}
