import type { ReactNode } from 'react';
import { Text } from '../../ui/text.tsx';

export function Flag({ flag }: { flag: string }): ReactNode {
  return (
    <Text aria-hidden variant="heading" style={{ fontSize: 22 }}>
      {flag}
    </Text>
  );
}
