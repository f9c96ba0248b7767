import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';

const flattenPages = data => data.pages.flatMap(page => page.records);

/** Queries readPage(cursor), which resolves to {records, nextCursor}. data is every loaded record. */
const usePagedQuery = (queryKey, readPage) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => readPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });

export default usePagedQuery;
