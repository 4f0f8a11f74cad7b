import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Handover } from '@smart-meter/core/api/sharing';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { useHandoverActions, useHandovers } from '../hooks/useHandovers';
import { givenText, personText } from '../wording';

function Notice({ handover }: { handover: Handover }) {
  const { t } = useTranslation('sharing');
  const { answer, dismiss } = useHandoverActions(handover);
  if (handover.direction === 'given') {
    return (
      <>
        <Banner tone="good" message={givenText(handover)} onDismiss={() => dismiss.mutate()} />
        <FailureBanner error={dismiss.error} />
      </>
    );
  }
  const choice = (keepInstaller: boolean) => ({
    compact: true,
    loading: answer.isPending && answer.variables === keepInstaller,
    disabled: answer.isPending,
    onPress: () => answer.mutate(keepInstaller),
    style: styles.button,
  });
  const names = { person: personText(handover.otherParty), meter: handover.meterName };
  return (
    <Card title={t('handover.asks')}>
      <AppText color="muted">{t('handover.request', names)}</AppText>
      <FailureBanner error={answer.error} />
      <View style={styles.buttons}>
        <Button variant="secondary" label={t('handover.decline')} {...choice(false)} />
        <Button label={t('handover.allow')} {...choice(true)} />
      </View>
    </Card>
  );
}

/** One at a time, since an installer hands over many. With `meterId`, only those of that meter. */
export function HandoverNotices({ meterId, style }: { meterId?: string; style?: ViewStyle }) {
  const { t } = useTranslation('sharing');
  const all = useHandovers().data ?? [];
  const [first, ...others] = all.filter((handover) => !meterId || handover.meterId === meterId);
  if (!first) return null;
  return (
    <View style={[styles.notices, style]}>
      <Notice key={first.id} handover={first} />
      {others.length > 0 && (
        <AppText variant="caption" color="muted" center>
          {t('handover.more', { count: others.length })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
