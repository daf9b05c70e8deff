import type { ReactNode } from 'react';
import { Avatar } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';

interface TitleCellProps {
  title: string;
  detail?: string | null;
  /** Shows the initials of `title` in the wide layout. */
  hasAvatar?: boolean;
}

export function TitleCell({ title, detail, hasAvatar }: TitleCellProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Row flex={1} gap={12}>
      {hasAvatar && isWideLayout && <Avatar name={title} size={40} />}
      <Stack flex={1}>
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Stack>
    </Row>
  );
}
