import type { Item } from '@superapp/domain/contract/catalogue.ts';
import { usePagedQuery, type PagedQueryResult } from '../../api/queries.ts';

const MENU_PAGE_SIZE = 60;

export function useMenuItems(
  merchantId: string,
  filters: { sectionId?: string; search?: string } = {},
): PagedQueryResult<Item> {
  return usePagedQuery(
    'GET /merchants/{merchantId}/items',
    { params: { merchantId }, query: { ...filters, limit: MENU_PAGE_SIZE } },
    { keepsPreviousData: true },
  );
}
