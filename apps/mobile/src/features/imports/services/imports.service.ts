import {
  type HistoryImport,
  type ImportAnswers,
  type ImportPreview,
  MAX_FILE_NAME_LENGTH,
} from '@smart-meter/core/api/imports';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { unlessGone } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';
import { type ChosenFile, uploadFile, type UploadOptions } from '@/lib/uploads';

/** The server reads the whole file again for these. */
const slow = { timeout: MINUTE_MS };

export const importsService = {
  list: async (meterId: string, signal: AbortSignal) =>
    (await http.get<HistoryImport[]>(routes.imports(meterId), { signal })).data,
  read: async (meterId: string, id: string, signal: AbortSignal) =>
    (await http.get<HistoryImport>(routes.anImport(meterId, id), { signal })).data,
  upload: (meterId: string, file: ChosenFile, onProgress: UploadOptions['onProgress']) =>
    uploadFile<ImportPreview>(routes.imports(meterId), file, {
      params: { name: [...file.name].slice(-MAX_FILE_NAME_LENGTH / 2).join('') },
      onProgress,
    }),
  preview: async (meterId: string, id: string, answers: ImportAnswers) =>
    (await http.post<ImportPreview>(`${routes.anImport(meterId, id)}/preview`, answers, slow)).data,
  apply: async (meterId: string, id: string, answers: ImportAnswers) =>
    (await http.post<HistoryImport>(`${routes.anImport(meterId, id)}/apply`, answers, slow)).data,
  remove: (meterId: string, id: string) =>
    http.delete(routes.anImport(meterId, id), slow).catch(unlessGone),
};
