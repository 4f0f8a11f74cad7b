import type {
  Handover,
  IssuedCode,
  Member,
  OpenInvite,
  OpenTransfer,
  TransferOptions,
} from '@smart-meter/core/api/sharing';
import type { MemberRole } from '@smart-meter/core/roles';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const sharingService = {
  members: async (meterId: string) => (await http.get<Member[]>(routes.members(meterId))).data,
  removeMember: async (meterId: string, userId: string) =>
    void (await http.delete(routes.member(meterId, userId))),

  openInvite: async (meterId: string, role: MemberRole) =>
    (await http.get<OpenInvite[]>(routes.invites(meterId))).data.find(
      (invite) => invite.role === role,
    ) ?? null,
  invite: async (meterId: string, role: MemberRole) =>
    (await http.post<IssuedCode>(routes.invites(meterId), { role })).data,
  withdrawInvite: (meterId: string, role: MemberRole) => http.delete(routes.invite(meterId, role)),

  openTransfer: async (meterId: string) =>
    (await http.get<OpenTransfer | null>(routes.transfer(meterId))).data,
  offerTransfer: async (meterId: string, options: TransferOptions) =>
    (await http.post<IssuedCode>(routes.transfer(meterId), options)).data,
  withdrawTransfer: (meterId: string) => http.delete(routes.transfer(meterId)),

  handovers: async () => (await http.get<Handover[]>(routes.handovers)).data,
  answerHandover: (id: string, keepInstaller: boolean) =>
    http.post(routes.handoverAnswer(id), { keepInstaller }),
  dismissHandover: (id: string) => http.delete(routes.handover(id)),
};
