import { passwordChangeSchema, userPatchSchema } from '@smart-meter/core/api/account';
import { parse, refuse, type Call, type Handlers } from './state';

const profile = ({ password: _, ...user }: Call['user']) => user;

export const accountRoutes: Handlers = {
  'GET /me': ({ user }) => profile(user),
  'PATCH /me': ({ user, body }) => profile(Object.assign(user, parse(userPatchSchema, body))),
  'POST /me/password': ({ user, body }) => {
    const { currentPassword, newPassword } = parse(passwordChangeSchema, body);
    if (currentPassword !== user.password) refuse('wrong_password');
    user.password = newPassword;
  },
  'DELETE /me': ({ state, user }) => {
    state.users = state.users.filter((other) => other !== user);
    state.meters = state.meters.filter(({ ownerId }) => ownerId !== user.id);
  },
};
