import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWriting } from '../hooks/useWrite';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left while `when` holds. A save under way has its say first. */
export function DiscardGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const writing = useIsWriting();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      danger
      visible={leaving !== null && when && !writing}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
