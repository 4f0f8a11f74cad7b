import type { EmailChange, PasswordChange, User, UserPatch } from '@smart-meter/core/api/account';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const meService = {
  get: async () => (await http.get<User>(routes.me)).data,
  update: async (patch: UserPatch) => (await http.patch<User>(routes.me, patch)).data,
  changePassword: async (change: PasswordChange) => void (await http.post(routes.password, change)),
  verifyEmail: async () => (await http.post<User>(routes.emailVerification)).data,
  changeEmail: async (change: EmailChange) =>
    (await http.post<User>(routes.emailChange, change)).data,
  keepEmail: async () => (await http.delete<User>(routes.emailChange)).data,
};
