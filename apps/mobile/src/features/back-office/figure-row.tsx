import type { ComponentProps, ReactNode } from 'react';
import { FigureCard } from '../../ui/figure-card.tsx';
import { Row } from '../../ui/layout.tsx';

export function FigureRow({ figures }: { figures: readonly ComponentProps<typeof FigureCard>[] }): ReactNode {
  return (
    <Row wrap gap={12} align="stretch">
      {figures.map((figure) => (
        <FigureCard key={figure.label} {...figure} />
      ))}
    </Row>
  );
}
