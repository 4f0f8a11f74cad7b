import { useQuery } from '@tanstack/react-query';
import { editListedMeter } from '@/features/meters/services/meterCache';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { notesService } from '../services/notes.service';

export function useNote(meterId: string) {
  const queryKey = queryKeys.ofMeter(meterId, 'note');
  const query = useQuery({ queryKey, queryFn: () => notesService.read(meterId) });
  const save = useWrite({
    mutationFn: (note: string) => notesService.write(meterId, note),
    onSuccess(note) {
      queryClient.setQueryData(queryKey, note);
      editListedMeter(meterId, { note });
    },
  });
  return { query, save };
}
