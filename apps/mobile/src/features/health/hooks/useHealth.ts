import type { Answer, Finding, FindingPatch } from '@smart-meter/core/api/health';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';
import { useWrite } from '@/shared/hooks/useWrite';
import { healthService } from '../services/health.service';

export const useHealth = (meterId: string, { enabled = true } = {}) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'health'),
    queryFn: () => healthService.health(meterId),
    enabled,
  });

const ended = (findings: Finding[]) => findings.filter(({ to }) => to !== null);

export const usePastFindings = (meterId: string) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'findings'),
    queryFn: () => healthService.findings(meterId),
    select: ended,
  });

export const useSolarPerformance = (meterId: string) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'solar'),
    queryFn: () => healthService.solar(meterId),
    refetchInterval: useRefreshInterval(5 * MINUTE_MS),
  });

/** Without dates, the last 30 days. */
export const useSupplyReport = (meterId: string, range: { from?: string; to?: string }) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'supply', range),
    queryFn: () => healthService.supply(meterId, range),
  });

/** A verdict reaches into the meter's summary and into its savings. */
const refreshMeter = (meterId: string) =>
  Promise.all(
    [queryKeys.meter(meterId), queryKeys.meters].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );

export const useMarkFinding = (meterId: string, findingId: string) =>
  useWrite({
    mutationFn: (patch: FindingPatch) => healthService.mark(meterId, findingId, patch),
    onSuccess: () => refreshMeter(meterId),
  });

export const useAnswer = (meterId: string) =>
  useWrite({
    mutationFn: (answer: Answer) => healthService.answer(meterId, answer),
    onSuccess: () => refreshMeter(meterId),
  });
