import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AlertRule } from '@smart-meter/core/api/alerts';
import { EventHistory } from '@/features/alerts/components/EventHistory';
import { RuleList } from '@/features/alerts/components/RuleList';
import { RuleSheet } from '@/features/alerts/components/RuleSheet';
import { useUnreadAlertCount } from '@/features/alerts/hooks/useAlertEvents';
import { useMeters } from '@/features/meters/hooks/useMeter';
import { space } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';
import { Page } from '@/shared/components/Page';
import { Segments } from '@/shared/components/Segments';

export function AlertCentrePage() {
  const { t } = useTranslation('alerts');
  const meters = useMeters().data ?? [];
  const unread = useUnreadAlertCount();
  const [view, setView] = useState<'rules' | 'history'>(unread > 0 ? 'history' : 'rules');
  const [form, setForm] = useState<{ rule?: AlertRule } | null>(null);
  const addRule = () => {
    setView('rules');
    setForm({});
  };

  return (
    <Page
      tab
      scroll={false}
      title={t('title')}
      action={
        meters.length > 0 && (
          <IconButton filled icon="add" label={t('rules.add')} onPress={addRule} />
        )
      }
    >
      <Segments
        label={t('views.label')}
        options={[
          { value: 'rules', label: t('views.rules') },
          {
            value: 'history',
            label: unread > 0 ? t('views.historyUnread', { unread }) : t('views.history'),
          },
        ]}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'rules' ? (
        <RuleList onAdd={addRule} onEdit={(rule) => setForm({ rule })} />
      ) : (
        <EventHistory />
      )}
      {form && <RuleSheet rule={form.rule} meters={meters} onClose={() => setForm(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: space.xl, marginBottom: space.md } });
