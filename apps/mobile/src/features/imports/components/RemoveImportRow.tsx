import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryImport } from '@smart-meter/core/api/imports';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { useRemoveImport } from '../hooks/useImports';
import { datesText } from '../wording';

interface Props extends Pick<ComponentProps<typeof ConfirmRow>, 'icon' | 'title' | 'subtitle'> {
  meterId: string;
  file: HistoryImport;
  onRemoved?: () => void;
}

export function RemoveImportRow({ meterId, file, onRemoved, ...row }: Props) {
  const { t } = useTranslation('imports');
  return (
    <ConfirmRow
      {...row}
      question={t('card.remove')}
      message={t('card.removeMessage', { name: file.name ?? datesText(file) })}
      confirmLabel={t('card.removeConfirm')}
      action={useRemoveImport(meterId, file.id, onRemoved)}
    />
  );
}
