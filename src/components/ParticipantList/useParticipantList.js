import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import useServices from 'hooks/useServices';

const flattenPages = data => data.pages.flatMap(page => page.participants);

const useParticipantList = searchText => {
  const {repository} = useServices();
  return useInfiniteQuery({
    queryKey: ['participants', searchText],
    queryFn: ({pageParam}) =>
      repository.listParticipants({searchText, cursor: pageParam}),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
};

export default useParticipantList;
