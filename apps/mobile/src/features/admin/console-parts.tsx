import type { Contact } from '@superapp/domain/contract/admin-partners.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { formatMoney, parseMoney } from '@superapp/domain/money.ts';
import type { ComponentProps, ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { FigureCard } from '../../ui/figure-card.tsx';
import { Card, Row, Stack } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { formatPhone } from '../sign-in/format-phone.ts';
import { useAdminTexts } from './texts.ts';

export function FigureRow({ figures }: { figures: readonly ComponentProps<typeof FigureCard>[] }): ReactNode {
  return (
    <Row wrap gap={12} align="stretch">
      {figures.map((figure) => (
        <FigureCard key={figure.label} {...figure} />
      ))}
    </Row>
  );
}

export function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}

export function TitleCell({ title, detail }: { title: string; detail?: string | null }): ReactNode {
  return (
    <Stack flex={1}>
      <Text variant="label">{title}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Stack>
  );
}

/** With `search`, it says that nothing matches instead. */
export function ListEmptyState({
  search,
  ...props
}: ComponentProps<typeof EmptyState> & { search: string | undefined }): ReactNode {
  const translate = useAdminTexts();
  if (!search) return <EmptyState {...props} />;
  return (
    <EmptyState illustration="search" title={translate('noMatches', { search })} message={translate('noMatchesHint')} />
  );
}

export function formatContactDetails({ phone, email }: Contact): string {
  return joinDetails(phone && formatPhone(phone), email);
}

export function useFormatContactName(): (contact: Contact) => string {
  const translate = useAdminTexts();
  return (contact) => contact.name || translate(formatContactDetails(contact) ? 'unnamedUser' : 'deletedUser');
}

/** The amount as it will be recorded, for a submit button. Undefined while the text is not an amount. */
export function formatTypedAmount(text: string, currency: Currency): string | undefined {
  const { amount } = parseMoney(text, currency);
  return amount ? formatMoney(amount, currency) : undefined;
}

/** The `trailing` content of a numeric field. */
export function FieldUnit({ unit }: { unit: string }): ReactNode {
  return (
    <Text color="mutedText" style={{ paddingRight: 12 }}>
      {unit}
    </Text>
  );
}
