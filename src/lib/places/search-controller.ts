import { applyTimeout } from '@/lib/timeout';
import type { Place, PlaceSearch } from '@/types/services/places';

export type SearchState =
  { status: 'hint' | 'searching' | 'unavailable' } | { status: 'results'; places: Place[] };

export const MIN_QUERY_LENGTH = 3;
const SEARCH_DEBOUNCE_MS = 400;
const SEARCH_TIMEOUT_MS = 8000;
const MAX_RESULT_COUNT = 10;

async function fetchSearchState(placeSearch: PlaceSearch, query: string): Promise<SearchState> {
  try {
    const places = await applyTimeout(placeSearch.search(query), SEARCH_TIMEOUT_MS);
    return { status: 'results', places: places.slice(0, MAX_RESULT_COUNT) };
  } catch {
    return { status: 'unavailable' };
  }
}

/**
 * Searches after the debounce delay and reports each state. Call the returned function when the
 * query changes: it cancels the delay and discards a response that is still pending.
 */
export function startSearch(
  placeSearch: PlaceSearch,
  query: string,
  onStateChange: (state: SearchState) => void
): () => void {
  const trimmedQuery = query.trim();
  if (trimmedQuery.length < MIN_QUERY_LENGTH) {
    onStateChange({ status: 'hint' });
    return () => undefined;
  }

  let isCancelled = false;
  onStateChange({ status: 'searching' });
  const timer = setTimeout(async () => {
    const state = await fetchSearchState(placeSearch, trimmedQuery);
    if (!isCancelled) onStateChange(state);
  }, SEARCH_DEBOUNCE_MS);

  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
