import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { IssuedCode, TransferOptions } from '@smart-meter/core/api/sharing';
import type { MemberRole } from '@smart-meter/core/roles';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { sharingService } from '../services/sharing.service';

interface Calls<Terms> {
  read: () => Promise<(Terms & { expiresAt: string }) | null>;
  issue: (terms: Terms) => Promise<IssuedCode>;
  withdraw: () => Promise<unknown>;
}

export type CodeOffer<Terms extends object> = ReturnType<typeof useCodeOffer<Terms>>;

/** The server knows that a code is outstanding. The code itself is only in its maker's memory. */
function useCodeOffer<Terms extends object>(meterId: string, kind: string, calls: Calls<Terms>) {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  const openKey = queryKeys.ofMeter(meterId, 'openCode', kind);
  const issuedKey = queryKeys.ofMeter(meterId, 'issuedCode', kind);
  const { data: open } = useQuery({ queryKey: openKey, queryFn: calls.read });
  const { data: issued } = useQuery<IssuedCode | null>({
    queryKey: issuedKey,
    queryFn: skipToken,
    meta: { persist: false },
  });

  async function remember(nowOpen: object | null, code: IssuedCode | null) {
    await queryClient.cancelQueries({ queryKey: openKey });
    queryClient.setQueryData(openKey, nowOpen);
    queryClient.setQueryData(issuedKey, code);
  }
  const issue = useWrite({
    mutationFn: calls.issue,
    onSuccess: (code, terms) => remember({ ...terms, expiresAt: code.expiresAt }, code),
  });
  const withdraw = useWrite({
    mutationFn: calls.withdraw,
    onSuccess: () => remember(null, null),
    saved: t('code.withdrawn'),
  });

  const isValid = !!issued && issued.expiresAt === open?.expiresAt;
  return { open, code: isValid ? issued : undefined, hasEnded: !!issued && !open, issue, withdraw };
}

export const useInviteOffer = (meterId: string, role: MemberRole) =>
  useCodeOffer<{ role: MemberRole }>(meterId, role, {
    read: () => sharingService.openInvite(meterId, role),
    issue: () => sharingService.invite(meterId, role),
    withdraw: () => sharingService.withdrawInvite(meterId, role),
  });

export const useTransferOffer = (meterId: string) =>
  useCodeOffer<TransferOptions>(meterId, 'transfer', {
    read: () => sharingService.openTransfer(meterId),
    issue: (options) => sharingService.offerTransfer(meterId, options),
    withdraw: () => sharingService.withdrawTransfer(meterId),
  });
