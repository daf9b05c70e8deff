import { LIMITS } from '@superapp/domain/limits.ts';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import type { DiscoveryParams } from './routes.ts';

interface DiscoveryFilters<Category> {
  category: Category | undefined;
  setCategory: (category: Category | undefined) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** `searchText`, debounced and trimmed. Undefined if it is blank. */
  search: string | undefined;
  clear: () => void;
}

/** Keeps a list's category and search text in the screen's URL, so that they survive a reload. */
export function useDiscoveryFilters<Category extends string>(
  params: DiscoveryParams | undefined,
  categories: readonly Category[],
): DiscoveryFilters<Category> {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState(params?.search?.slice(0, LIMITS.searchLength) ?? '');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  useEffect(() => navigation.setParams({ search }), [navigation, search]);
  const setCategory = (category: Category | undefined): void => navigation.setParams({ category });
  return {
    category: categories.find((category) => category === params?.category),
    setCategory,
    searchText,
    setSearchText,
    search,
    clear: () => {
      setSearchText('');
      setCategory(undefined);
    },
  };
}
