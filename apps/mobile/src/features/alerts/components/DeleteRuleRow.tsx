import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/lib/failure';
import { Banner } from '@/shared/components/Banner';
import { ListRow } from '@/shared/components/ListRow';
import { useDeleteRule } from '../hooks/useAlertRules';

/** Asks in place: iOS cannot close a sheet together with another that is open above it. */
export function DeleteRuleRow({ ruleId, onDeleted }: { ruleId: string; onDeleted: () => void }) {
  const { t } = useTranslation(['alerts', 'common']);
  const [asking, setAsking] = useState(false);
  const remove = useDeleteRule(ruleId, onDeleted);
  if (!asking)
    return (
      <ListRow
        look="danger"
        icon="trash-outline"
        title={t('form.remove')}
        onPress={() => setAsking(true)}
      />
    );
  return (
    <Banner
      tone="danger"
      icon="trash-outline"
      title={t('form.removeQuestion')}
      message={remove.error ? describeFailure(remove.error) : t('form.removeMessage')}
      action={{ label: t('common:delete'), onPress: () => remove.isPending || remove.mutate() }}
      onDismiss={() => setAsking(false)}
    />
  );
}
