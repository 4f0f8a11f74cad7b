import type { AlertSettings } from '@smart-meter/core/api/alerts';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { settingsService } from '../services/alerts.service';

const queryKey = queryKeys.alertSettings;

export const useAlertSettings = () => useQuery({ queryKey, queryFn: settingsService.read }).data;

export const useChangeAlertSettings = (change: (isOn: boolean) => Promise<AlertSettings>) =>
  useWrite({
    mutationFn: change,
    onSuccess: (settings) => void queryClient.setQueryData(queryKey, settings),
  });
