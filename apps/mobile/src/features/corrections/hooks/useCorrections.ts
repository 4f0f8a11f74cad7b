import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Period } from '@smart-meter/core/api/corrections';
import type { Meter } from '@smart-meter/core/api/meters';
import { forgetMeter, rememberMeter } from '@/features/meters/services/meterCache';
import { unlessGone } from '@/lib/failure';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { showToast } from '@/stores/toastStore';
import { correctionsService } from '../services/corrections.service';

export const useCorrections = (meterId: string) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'corrections'),
    queryFn: ({ signal }) => correctionsService.read(meterId, signal),
  });

export const useErasurePreview = (meterId: string, period: Period | undefined) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'erasurePreview', period),
    queryFn: period
      ? ({ signal }) => correctionsService.preview(meterId, period, signal)
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });

/** Any figure of the meter may have changed. */
const refresh = (meterId: string) =>
  void queryClient.invalidateQueries({ queryKey: queryKeys.meter(meterId) });

export function useErasePeriod(meterId: string) {
  const { t } = useTranslation('corrections');
  return useWrite({
    mutationFn: (period: Period) => correctionsService.erase(meterId, period),
    saved: t('erase.done'),
    onSuccess: () => refresh(meterId),
  });
}

export function useUndoErasure(meterId: string, erasureId: string) {
  const { t } = useTranslation('corrections');
  return useWrite({
    mutationFn: () => correctionsService.undo(meterId, erasureId).catch(unlessGone),
    saved: t('undo.done'),
    onSuccess: () => refresh(meterId),
  });
}

export function useCountSetAside(meterId: string, stepId: string) {
  const { t } = useTranslation('corrections');
  return useWrite({
    mutationFn: (counted: boolean) => correctionsService.count(meterId, stepId, counted),
    onSuccess(_, counted) {
      showToast(t(counted ? 'setAside.count.done' : 'setAside.uncount.done'));
      refresh(meterId);
    },
  });
}

export const useRestartHistory = (meterId: string) =>
  useWrite({
    mutationFn: () => correctionsService.restart(meterId),
    onSuccess(meter) {
      void queryClient.resetQueries({ queryKey: queryKeys.meter(meterId) });
      rememberMeter(meter);
    },
  });

export function useReplaceMeter(addedId: string, onReplaced: (site: Meter) => void) {
  const { t } = useTranslation('corrections');
  return useWrite({
    mutationFn: (siteId: string) => correctionsService.replace(siteId, addedId),
    saved: t('replace.done'),
    onSuccess(site) {
      rememberMeter(site);
      onReplaced(site);
      forgetMeter(addedId);
      refresh(site.id);
    },
  });
}
