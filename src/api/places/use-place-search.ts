import { useEffect, useState } from 'react';

import { useServices } from '@/api/app-provider';
import { type SearchState, startSearch } from '@/lib/places/search-controller';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void connectivity.isOnline().then(setIsOnline);
    return connectivity.addListener(setIsOnline);
  }, [connectivity]);
  return isOnline;
}

export function usePlaceSearch(query: string): SearchState {
  const { placeSearch } = useServices();
  const [state, setState] = useState<SearchState>({ status: 'hint' });
  useEffect(() => startSearch(placeSearch, query, setState), [placeSearch, query]);
  return state;
}
