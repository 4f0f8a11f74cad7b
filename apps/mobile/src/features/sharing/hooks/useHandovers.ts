import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Handover } from '@smart-meter/core/api/sharing';
import { unlessGone } from '@/lib/failure';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { showToast } from '@/stores/toastStore';
import { sharingService } from '../services/sharing.service';

export const useHandovers = ({ afresh = false } = {}) =>
  useQuery({
    queryKey: queryKeys.handovers,
    queryFn: sharingService.handovers,
    refetchOnMount: afresh ? 'always' : true,
  });

export function useHandoverActions({ id }: Handover) {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  const takeOffList = () =>
    queryClient.setQueryData<Handover[]>(queryKeys.handovers, (handovers) =>
      handovers?.filter((handover) => handover.id !== id),
    );
  const answer = useWrite({
    mutationFn: (keepInstaller: boolean) => sharingService.answerHandover(id, keepInstaller),
    onSuccess(_reply, keepInstaller) {
      takeOffList();
      showToast(t(keepInstaller ? 'handover.allowed' : 'handover.declined'));
    },
  });
  const dismiss = useWrite({
    mutationFn: () => sharingService.dismissHandover(id).catch(unlessGone),
    onSuccess: takeOffList,
  });
  return { answer, dismiss };
}
