import { useSearchParams } from 'react-router';

export interface UrlFilters {
  filters: Record<string, string>;
  /** Merges `changes` into the address. Returns to the first page unless `changes` sets `page`. */
  updateFilters: (changes: Record<string, string>) => void;
}

/** Keeps a list's filters in the address, so that Back and a reload restore them. */
export function useUrlFilters(): UrlFilters {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);
  return {
    filters,
    updateFilters(changes) {
      const entries = Object.entries({ ...filters, page: '', ...changes });
      // Without `flushSync` the update is a transition, and a controlled input drops keystrokes.
      setSearchParams(
        entries.filter(([, value]) => value !== ''),
        { replace: true, flushSync: true },
      );
    },
  };
}
