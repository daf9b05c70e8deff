import type { Item } from '@superapp/domain/contract/catalogue.ts';
import { calculateUnitPrice, isOptionSelectionValid } from '@superapp/domain/item-options.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { useSetAtom } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { listOptionIds, replaceCartLineAtom, type Cart, type CartLine } from '../../state/cart.ts';

export interface CheckedLine {
  line: CartLine;
  /** Undefined while it loads, and if the merchant deleted it. */
  item?: Item;
  problem?: 'unavailable' | 'invalid_options';
}

function findProblem(line: CartLine, item: Item | undefined): CheckedLine['problem'] {
  if (!item?.inStock) return 'unavailable';
  return isOptionSelectionValid(item, listOptionIds(line)) ? undefined : 'invalid_options';
}

/** Compares each line with the current catalogue, and stores changed prices in the cart. */
export function useCheckedLines({ merchantId, lines }: Cart): CheckedLine[] {
  const replaceLine = useSetAtom(replaceCartLineAtom);
  const ids = [...new Set(lines.map(({ itemId }) => itemId))].sort().join();
  const { data, isPlaceholderData } = useApiQuery(
    'GET /merchants/{merchantId}/items',
    { params: { merchantId }, query: { ids, limit: LIMITS.orderLines } },
    { keepsPreviousData: true, staleTime: 0 },
  );

  const checkedLines = useMemo(
    () =>
      lines.map((line): CheckedLine => {
        const item = data?.items.find(({ id }) => id === line.itemId);
        const isKnown = item !== undefined || (data !== undefined && !isPlaceholderData);
        return { line, item, problem: isKnown ? findProblem(line, item) : undefined };
      }),
    [lines, data, isPlaceholderData],
  );

  useEffect(() => {
    for (const { line, item } of checkedLines) {
      const unitPrice = item ? calculateUnitPrice(item, listOptionIds(line)) : line.unitPrice;
      if (unitPrice !== line.unitPrice) replaceLine(line, { ...line, unitPrice });
    }
  }, [checkedLines, replaceLine]);

  return checkedLines;
}
