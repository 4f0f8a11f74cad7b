import type { IssuedKey, ListedKey, NewKey } from '@smart-meter/core/api/keys';
import { unlessGone } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const keysService = {
  list: async () => (await http.get<ListedKey[]>(routes.keys)).data,
  make: async (key: NewKey) => (await http.post<IssuedKey>(routes.keys, key)).data,
  revoke: async (id: string) => void (await http.delete(routes.key(id)).catch(unlessGone)),
};
