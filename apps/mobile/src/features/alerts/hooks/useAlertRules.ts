import type { AlertRule } from '@smart-meter/core/api/alerts';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { hasStatus, unlessGone } from '@/lib/failure';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import type { RuleDraft } from '../schemas/rule.schema';
import { rulesService } from '../services/alerts.service';

export const rulesQuery = queryOptions({
  queryKey: queryKeys.alertRules,
  queryFn: rulesService.list,
});

export const useAlertRules = () => useQuery(rulesQuery);

async function editList(edit: (rules: AlertRule[]) => AlertRule[]) {
  // An answer that is on its way may be older than this edit.
  await queryClient.cancelQueries(rulesQuery);
  const edited = queryClient.setQueryData(rulesQuery.queryKey, (rules) => rules && edit(rules));
  if (!edited) await queryClient.invalidateQueries(rulesQuery);
}

const unlistRule = (id: string) => editList((rules) => rules.filter((rule) => rule.id !== id));

const listRule = (saved: AlertRule) =>
  editList((rules) =>
    rules.some(({ id }) => id === saved.id)
      ? rules.map((rule) => (rule.id === saved.id ? saved : rule))
      : [...rules, saved],
  );

type EditedFields = Partial<Record<'meterId' | 'kind' | 'threshold', boolean>>;

/** A threshold only means something with its kind, so the two go together. */
const changeOf = ({ meterId, ...trigger }: RuleDraft, edited: EditedFields) => ({
  ...(edited.meterId && { meterId }),
  ...((edited.kind || edited.threshold) && trigger),
});

export const useSaveRule = (id?: string) =>
  useWrite({
    mutationFn: ({ draft, edited }: { draft: RuleDraft; edited: EditedFields }) =>
      id
        ? rulesService.change(id, changeOf(draft, edited))
        : rulesService.create({ ...draft, enabled: true }),
    onSuccess: listRule,
  });

export const useToggleRule = () =>
  useWrite({
    mutationFn: ({ id, enabled }: Pick<AlertRule, 'id' | 'enabled'>) =>
      rulesService.change(id, { enabled }),
    onSuccess: listRule,
    onError: (error, { id }) => hasStatus(error, 404) && unlistRule(id),
    // Quick taps reach the server in their order.
    scope: { id: 'toggleRule' },
  });

export const useDeleteRule = (id: string, onDeleted: () => void) =>
  useWrite({
    mutationFn: () => rulesService.remove(id).catch(unlessGone),
    onSuccess: () => unlistRule(id).then(onDeleted),
  });
