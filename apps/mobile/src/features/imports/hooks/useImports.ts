import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportAnswers } from '@smart-meter/core/api/imports';
import { queryKeys } from '@/lib/queryKeys';
import type { ChosenFile } from '@/lib/uploads';
import { useWrite } from '@/shared/hooks/useWrite';
import { importsService } from '../services/imports.service';

const PROGRESS_POLL_MS = 400;

export const useImports = (meterId: string) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'imports'),
    queryFn: ({ signal }) => importsService.list(meterId, signal),
  });

export function useFileUpload(meterId: string) {
  const [sent, setSent] = useState(0);
  const upload = useWrite({
    onMutate: () => setSent(0),
    mutationFn: (file: ChosenFile) => importsService.upload(meterId, file, setSent),
  });
  return { upload, sent };
}

export const useAnsweredPreview = (meterId: string, id: string) =>
  useWrite({
    mutationFn: (answers: ImportAnswers) => importsService.preview(meterId, id, answers),
  });

function useHistoryRefresh(meterId: string) {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: queryKeys.meter(meterId) });
}

export function useApplyImport(meterId: string, id: string) {
  const apply = useWrite({
    mutationFn: (answers: ImportAnswers) => importsService.apply(meterId, id, answers),
    onSuccess: useHistoryRefresh(meterId),
  });
  const { data } = useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'importProgress', id),
    queryFn: ({ signal }) => importsService.read(meterId, id, signal),
    enabled: apply.isPending,
    refetchInterval: PROGRESS_POLL_MS,
    gcTime: 0,
  });
  return { apply, progress: data?.progress ?? (data?.appliedAt ? 1 : 0) };
}

export function useRemoveImport(meterId: string, id: string, onRemoved?: () => void) {
  const { t } = useTranslation('imports');
  const refresh = useHistoryRefresh(meterId);
  return useWrite({
    mutationFn: () => importsService.remove(meterId, id),
    saved: t('card.removed'),
    onSuccess() {
      refresh();
      onRemoved?.();
    },
  });
}
