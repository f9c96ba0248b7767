import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import useServices from './useServices';

// Queries read the local database, so they ignore connectivity and cache nothing unused.
const DEFAULT_OPTIONS = {
  queries: {networkMode: 'always', retry: false, gcTime: 0},
};

/** Refetches the mounted queries after every write, so no screen shows stale records. */
const QueryProvider = ({children}) => {
  const {repository} = useServices();
  const [queryClient] = useState(
    () => new QueryClient({defaultOptions: DEFAULT_OPTIONS}),
  );

  useEffect(
    () => repository.subscribeToWrites(() => queryClient.invalidateQueries()),
    [repository, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};

export default QueryProvider;
