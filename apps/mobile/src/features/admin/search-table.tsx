import type { ComponentProps, ReactNode } from 'react';
import { DataTable } from '../../ui/data-table.tsx';
import { FilterBar } from '../../ui/filter-bar.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { ListEmptyState } from './list-empty-state.tsx';
import type { ListSearch } from './use-list-search.ts';

interface SearchTableProps<Entry> extends Omit<
  ComponentProps<typeof DataTable<Entry>>,
  'getRowKey' | 'emptyState' | 'filterKey'
> {
  search: ListSearch;
  /** Shown if the list is empty without a search. */
  emptyState: ComponentProps<typeof EmptyState>;
  /** Controls beside the search field. */
  children?: ReactNode;
}

/** A table below its search field. */
export function SearchTable<Entry extends { id: string }>({
  search: { searchField, query },
  emptyState,
  children,
  ...tableProps
}: SearchTableProps<Entry>): ReactNode {
  return (
    <>
      <FilterBar search={searchField}>{children}</FilterBar>
      <DataTable
        {...tableProps}
        getRowKey={({ id }) => id}
        filterKey={query.search}
        emptyState={<ListEmptyState {...emptyState} search={query.search} />}
      />
    </>
  );
}
