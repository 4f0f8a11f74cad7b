import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AlertEvent } from '@smart-meter/core/api/alerts';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { useAlertEvents } from '../hooks/useAlertEvents';
import { useMarkEventsRead } from '../hooks/useMarkEventsRead';
import { AlertCardList } from './AlertCardList';
import { EventCard } from './EventCard';

export function EventHistory() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const events = useAlertEvents();
  const markRead = useMarkEventsRead();
  const unreadIds = events.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const open = ({ id, kind, meterId, read }: AlertEvent) => {
    if (!read) markRead.mutate([id]);
    navigation.navigate(kind === 'new_finding' ? 'Health' : 'Dashboard', { meterId });
  };

  return (
    <AlertCardList
      query={events}
      header={
        unreadIds.length > 0 && (
          <>
            <FailureBanner error={markRead.error} />
            <Button
              compact
              variant="plain"
              icon="checkmark-done"
              label={t('history.markAllRead')}
              loading={markRead.isPending}
              onPress={() => markRead.mutate(unreadIds)}
            />
          </>
        )
      }
      renderCard={(event) => <EventCard event={event} onPress={() => open(event)} />}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
    />
  );
}
