import type { Note } from '@smart-meter/core/api/fleet';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const notesService = {
  read: async (meterId: string) => (await http.get<Note>(routes.note(meterId))).data.note,
  write: async (meterId: string, note: string) =>
    (await http.put<Note>(routes.note(meterId), { note })).data.note,
};
