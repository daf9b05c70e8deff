import type { ImportResult } from '@superapp/domain/contract/merchant-catalogue.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { FigureCard } from '../../ui/figure-card.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { formatCount } from '../back-office/format-numbers.ts';
import { useImportTexts } from './texts.ts';

export function ImportCounts({ result }: { result: ImportResult }): ReactNode {
  const translate = useImportTexts();
  return (
    <Row gap={8} align="stretch" wrap>
      {(['created', 'updated', 'unchanged'] as const).map((name) => (
        <FigureCard
          key={name}
          minWidth={90}
          label={translate(name)}
          value={formatCount(result[`${name}Count`])}
          isEmphasized={name !== 'unchanged' && result[`${name}Count`] > 0}
        />
      ))}
    </Row>
  );
}

/** The server lists only the first rows of `totalCount`. */
function RowList({ totalCount, children }: { totalCount: number; children: ReactNode[] }): ReactNode {
  const translate = useImportTexts();
  return (
    <Card gap={0} paddingY={4}>
      {children}
      {totalCount > children.length && (
        <ListRow color="mutedText" title={translate('more', { count: totalCount - children.length })} />
      )}
    </Card>
  );
}

export function ImportPreview({ result, currency }: { result: ImportResult; currency: Currency }): ReactNode {
  const translate = useImportTexts();
  const { errorCount, errors, changes, ignoredColumns } = result;
  if (errorCount > 0) {
    return (
      <>
        <Notice tone="danger" message={translate('errors', { count: errorCount })} />
        <RowList totalCount={errorCount}>
          {errors.map(({ row, column, code, ...values }, index) => (
            <ListRow
              key={index}
              title={joinDetails(translate('row', { row }), column)}
              subtitle={translate(`error.${code}`, { ...values, currency })}
            />
          ))}
        </RowList>
      </>
    );
  }
  return (
    <>
      <ImportCounts result={result} />
      {ignoredColumns.length > 0 && (
        <Notice tone="highlight" message={translate('ignoredColumns', { columns: ignoredColumns.join(', ') })} />
      )}
      {changes.length === 0 ? (
        <Notice message={translate(result.unchangedCount > 0 ? 'upToDate' : 'noRows')} />
      ) : (
        <RowList totalCount={result.createdCount + result.updatedCount}>
          {changes.map(({ row, section, name, price, previousPrice }) => (
            <ListRow
              key={row}
              title={name}
              subtitle={joinDetails(section, translate('row', { row }))}
              trailing={
                <>
                  {previousPrice === null && <Badge tone="primary" label={translate('newItem')} />}
                  <Text align="right" isNumeric style={{ maxWidth: '50%' }}>
                    {[...new Set([previousPrice ?? price, price])]
                      .map((amount) => formatMoney(amount, currency))
                      .join(' → ')}
                  </Text>
                </>
              }
            />
          ))}
        </RowList>
      )}
    </>
  );
}
