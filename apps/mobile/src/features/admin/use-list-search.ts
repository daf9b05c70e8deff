import type { AdminListQuery } from '@superapp/domain/contract/audit.ts';
import { useState, type ComponentProps } from 'react';
import { SearchField } from '../../ui/text-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useConsoleCountry } from './admin-queries.ts';

export interface ListSearch {
  searchField: ComponentProps<typeof SearchField>;
  query: AdminListQuery;
}

/** The state of a list's search field, and the query that it yields. */
export function useListSearch(label: string): ListSearch {
  const [country] = useConsoleCountry();
  const [value, onChangeText] = useState('');
  const search = useDebouncedValue(value.trim()) || undefined;
  return { searchField: { label, value, onChangeText }, query: { country: country.code, search } };
}
