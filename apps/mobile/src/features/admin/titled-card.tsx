import type { ReactNode } from 'react';
import { Card } from '../../ui/layout.tsx';
import { Heading } from '../../ui/text.tsx';

export function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}
