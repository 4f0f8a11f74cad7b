import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertRule } from '@smart-meter/core/api/alerts';
import { useMeters } from '@/features/meters/hooks/useMeter';
import { space } from '@/lib/theme';
import { EmptyState } from '@/shared/components/EmptyState';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { useAlertRules, useToggleRule } from '../hooks/useAlertRules';
import { useAlertSettings } from '../hooks/useAlertSettings';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { AlertCardList } from './AlertCardList';
import { AllMetersCard } from './AllMetersCard';
import { PermissionNotice } from './PermissionNotice';
import { RuleCard } from './RuleCard';

export function RuleList({
  onAdd,
  onEdit,
}: {
  onAdd: () => void;
  onEdit: (rule: AlertRule) => void;
}) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const rules = useAlertRules();
  const meters = useMeters().data;
  const allMeters = useAlertSettings()?.allMeters;
  const toggle = useToggleRule();
  const { mutate: setEnabled } = toggle;
  const { permission } = useNotificationPermission();
  const names = new Map(meters?.map(({ id, name }) => [id, name]));
  const pending = toggle.isPending ? toggle.variables : undefined;
  const unheard =
    permission !== undefined &&
    permission !== 'granted' &&
    (allMeters || rules.data?.some(({ enabled }) => enabled));

  return (
    <>
      {toggle.error && (
        <View style={styles.failure}>
          <FailureBanner error={toggle.error} onDismiss={toggle.reset} />
        </View>
      )}
      <AlertCardList
        query={rules}
        header={
          !!meters?.length && (
            <View style={styles.header}>
              {unheard && <PermissionNotice />}
              <AllMetersCard />
            </View>
          )
        }
        renderCard={(rule) => (
          <RuleCard
            rule={pending?.id === rule.id ? { ...rule, ...pending } : rule}
            meterName={names.get(rule.meterId) ?? ''}
            onEdit={() => onEdit(rule)}
            onToggle={(enabled) => setEnabled({ id: rule.id, enabled })}
          />
        )}
        empty={
          meters?.length === 0 ? (
            <EmptyState
              icon="flash-outline"
              title={t('rules.noMetersTitle')}
              message={t('rules.noMetersMessage')}
              action={{
                label: t('rules.addMeter'),
                icon: 'add',
                onPress: () => navigation.navigate('Setup'),
              }}
            />
          ) : (
            <EmptyState
              icon="notifications-outline"
              title={t('rules.emptyTitle')}
              message={t('rules.emptyMessage')}
              action={meters && { label: t('rules.addFirst'), icon: 'add', onPress: onAdd }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  // Outside the list, so that it is seen wherever the list is scrolled to.
  failure: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
