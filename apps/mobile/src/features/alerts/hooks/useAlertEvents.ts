import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { eventsService } from '../services/alerts.service';
import { announce } from '../services/announce';

export const eventsQuery = queryOptions({
  queryKey: queryKeys.alertEvents,
  queryFn: async () => {
    const events = await eventsService.list();
    void announce(events, 'history');
    return events;
  },
  // Each return to the foreground catches up on what the socket missed.
  refetchOnWindowFocus: 'always',
});

export const useAlertEvents = () => useQuery(eventsQuery);

export const useUnreadAlertCount = () =>
  useQuery({
    ...eventsQuery,
    refetchOnMount: 'always',
    select: (events) => events.filter(({ read }) => !read).length,
  }).data ?? 0;
