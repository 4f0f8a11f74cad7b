import { useTranslation } from 'react-i18next';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { useDeleteRule } from '../hooks/useRuleActions';

export function DeleteRuleRow({ ruleId, onDeleted }: { ruleId: string; onDeleted: () => void }) {
  const { t } = useTranslation(['alerts', 'common']);
  const remove = useDeleteRule(ruleId, onDeleted);
  return (
    <ConfirmRow
      danger
      icon="trash-outline"
      title={t('form.remove')}
      question={t('form.removeQuestion')}
      message={t('form.removeMessage')}
      confirmLabel={t('common:delete')}
      action={remove}
    />
  );
}
