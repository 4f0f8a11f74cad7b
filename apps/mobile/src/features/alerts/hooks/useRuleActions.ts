import type { AlertRule } from '@smart-meter/core/api/alerts';
import { queryClient } from '@/lib/queryClient';
import { useWrite } from '@/shared/hooks/useWrite';
import type { RuleDraft } from '../schemas/rule.schema';
import { rulesService } from '../services/alerts.service';
import { rulesQuery } from './useAlertRules';

async function editList(edit: (rules: AlertRule[]) => AlertRule[]) {
  // An answer that is on its way may be older than this edit.
  await queryClient.cancelQueries(rulesQuery);
  const edited = queryClient.setQueryData(rulesQuery.queryKey, (rules) => rules && edit(rules));
  if (!edited) await queryClient.invalidateQueries(rulesQuery);
}

const listRule = (saved: AlertRule) =>
  editList((rules) =>
    rules.some(({ id }) => id === saved.id)
      ? rules.map((rule) => (rule.id === saved.id ? saved : rule))
      : [...rules, saved],
  );

export const useSaveRule = (id?: string) =>
  useWrite({
    mutationFn: (draft: RuleDraft) =>
      id ? rulesService.change(id, draft) : rulesService.create({ ...draft, enabled: true }),
    onSuccess: listRule,
  });

export const useToggleRule = () =>
  useWrite({
    mutationFn: ({ id, enabled }: Pick<AlertRule, 'id' | 'enabled'>) =>
      rulesService.change(id, { enabled }),
    onSuccess: listRule,
    // Quick taps reach the server in their order.
    scope: { id: 'toggleRule' },
  });

export const useDeleteRule = (id: string, onDeleted: () => void) =>
  useWrite({
    mutationFn: () => rulesService.remove(id),
    onSuccess: () => editList((rules) => rules.filter((rule) => rule.id !== id)).then(onDeleted),
  });
