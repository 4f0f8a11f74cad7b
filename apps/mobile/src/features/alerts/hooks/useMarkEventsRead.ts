import { useQueryClient } from '@tanstack/react-query';
import { useWrite } from '@/shared/hooks/useWrite';
import { eventsService } from '../services/alerts.service';
import { eventsQuery } from './useAlertEvents';

export function useMarkEventsRead() {
  const queryClient = useQueryClient();
  return useWrite({
    scope: { id: 'markRead' },
    mutationFn: eventsService.markRead,
    onSuccess: (_, ids) =>
      queryClient.setQueryData(eventsQuery.queryKey, (events) =>
        events?.map((event) => (ids.includes(event.id) ? { ...event, read: true } : event)),
      ),
  });
}
