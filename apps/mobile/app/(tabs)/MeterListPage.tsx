import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeGlance } from '@/features/dashboard/components/HomeGlance';
import { useHome } from '@/features/dashboard/hooks/useHome';
import { MeterList } from '@/features/meter-list/components/MeterList';
import { useMeterPages } from '@/features/meter-list/hooks/useMeterPages';
import { RedeemCodeSheet } from '@/features/meters/components/RedeemCodeSheet';
import { LeftSetupNotice } from '@/features/setup';
import { HandoverNotices } from '@/features/sharing';
import { space } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { IconButton } from '@/shared/components/IconButton';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { useRoom } from '@/shared/hooks/useRoom';

export function MeterListPage() {
  const { t } = useTranslation('meterList');
  const navigation = useNavigation();
  const { query, meters, isFleet } = useMeterPages();
  const home = useHome(isFleet ? [] : meters);
  const { data, error, refetch } = query;
  const [redeeming, setRedeeming] = useState(false);
  const { isStacked } = useRoom();
  const add = () => navigation.navigate('Setup');
  const redeem = () => setRedeeming(true);
  const redeemButton = <Button compact variant="plain" label={t('redeem')} onPress={redeem} />;
  return (
    <>
      <Page
        tab
        title={home?.greeting ?? t('title')}
        subtitle={home?.subject}
        scroll={!meters.length}
        onRefresh={refetch}
        action={
          <>
            {home ? null : isStacked ? (
              <IconButton icon="keypad-outline" label={t('redeem')} onPress={redeem} />
            ) : (
              redeemButton
            )}
            <IconButton filled icon="add" label={t('add')} onPress={add} />
          </>
        }
      >
        {!meters.length && <LeftSetupNotice />}
        {!meters.length && <HandoverNotices />}
        {!data ? (
          error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <LoadingCards />
          )
        ) : meters.length > 0 ? (
          <MeterList
            header={
              <>
                <LeftSetupNotice style={{ marginBottom: space.md }} />
                <HandoverNotices style={{ marginBottom: space.md }} />
                {home && (
                  <HomeGlance meter={home.meter} listTitle={t('title')} listAction={redeemButton} />
                )}
              </>
            }
          />
        ) : (
          <EmptyState
            icon="speedometer-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.add'), icon: 'add', onPress: add }}
          >
            <Button variant="plain" label={t('empty.redeem')} onPress={redeem} />
          </EmptyState>
        )}
      </Page>
      <RedeemCodeSheet visible={redeeming} onClose={() => setRedeeming(false)} />
    </>
  );
}
