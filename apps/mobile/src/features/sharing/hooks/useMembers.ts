import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Member } from '@smart-meter/core/api/sharing';
import { meQuery } from '@/features/account';
import { forgetMeter } from '@/features/meters/services/meterCache';
import { unlessGone } from '@/lib/failure';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { sharingService } from '../services/sharing.service';

const membersKey = (meterId: string) => queryKeys.ofMeter(meterId, 'members');

export const useMembers = (meterId: string) =>
  useQuery({ queryKey: membersKey(meterId), queryFn: () => sharingService.members(meterId) });

export function useRemoveMember(meterId: string, { userId, email, displayName }: Member) {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: () => sharingService.removeMember(meterId, userId).catch(unlessGone),
    saved: t('members.removed', { name: displayName ?? email }),
    onSuccess: () =>
      queryClient.setQueryData<Member[]>(membersKey(meterId), (members) =>
        members?.filter((member) => member.userId !== userId),
      ),
  });
}

/** `onLeft` runs before the meter's data is dropped, so that no screen shows it as missing. */
export function useLeaveMeter(meter: Meter, onLeft: () => void) {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  return useWrite({
    async mutationFn() {
      const me = await queryClient.ensureQueryData(meQuery);
      await sharingService.removeMember(meter.id, me.id).catch(unlessGone);
    },
    saved: t('leave.done', { name: meter.name }),
    onSuccess() {
      onLeft();
      forgetMeter(meter.id);
    },
  });
}
