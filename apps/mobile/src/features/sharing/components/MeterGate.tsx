import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { may, type Permission } from '@smart-meter/core/roles';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { hasStatus } from '@/lib/failure';
import { EmptyState } from '@/shared/components/EmptyState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { useHandovers } from '../hooks/useHandovers';
import { givenText } from '../wording';

function GonePage({ meterId }: { meterId: string }) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { data: handovers, isFetching, isFetchedAfterMount } = useHandovers({ afresh: true });
  const given = handovers?.find((each) => each.meterId === meterId && each.direction === 'given');
  const toList = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Meters' }));
  return (
    <Page title={given?.meterName ?? t('gate.title')}>
      {!given && isFetching && !isFetchedAfterMount ? (
        <LoadingCards count={1} height={200} />
      ) : (
        <EmptyState
          icon={given ? 'checkmark-circle-outline' : 'speedometer-outline'}
          title={t(given ? 'handover.title' : 'gate.gone')}
          message={given ? givenText(given) : t('gate.goneWhy')}
          action={{ label: t('gate.toList'), onPress: toList }}
        />
      )}
    </Page>
  );
}

interface Props {
  meterId: string;
  needs: Permission;
  children: ReactElement;
}

/** Stands in for a meter's screen once the meter has left the account, or the role may not open it. */
export function MeterGate({ meterId, needs, children }: Props) {
  const { t } = useTranslation('sharing');
  const { data: meter, error } = useMeter(meterId);
  if (hasStatus(error, 404)) return <GonePage meterId={meterId} />;
  if (!meter || meter.role === 'owner' || may(meter.role, needs)) return children;
  return (
    <Page title={meter.name}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('gate.closed')}
        message={t(`ownRights.${meter.role}`)}
      />
    </Page>
  );
}
