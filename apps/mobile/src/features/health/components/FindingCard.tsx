import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { StatusHeading } from '@/shared/components/StatusHeading';
import { useMarkFinding } from '../hooks/useHealth';
import { findingTitle, spanText } from '../wording';
import { FindingFacts } from './FindingFacts';
import { FINDING_ICONS } from './findingIcons';
import { MistakenButton } from './MistakenButton';
import { Remedy } from './Remedy';

/** An open finding. Dismissed, it folds up and stays listed. */
export function FindingCard({ meter, finding }: { meter: Meter; finding: Finding }) {
  const { t } = useTranslation(['health', 'common']);
  const mark = useMarkFinding(meter.id, finding.id);
  const { dismissed, status } = finding;
  const mayDismiss = may(meter.role, 'install');
  const isFolded = dismissed && mayDismiss;
  const since = spanText(meter, finding);
  return (
    <Card testID="finding">
      <StatusHeading
        icon={FINDING_ICONS[finding.kind]}
        tone={dismissed ? 'neutral' : 'warning'}
        title={findingTitle(meter, finding)}
        subtitle={dismissed ? t('dismissed', { since }) : since}
      />
      {!isFolded && <FindingFacts meter={meter} finding={finding} />}
      {!isFolded && status === 'open' && <Remedy meter={meter} finding={finding} />}
      {status === 'verifying' && (
        <Banner
          tone="info"
          icon="time"
          message={t(meter.configPending ? 'remedy.notReceived' : 'remedy.verifying')}
        />
      )}
      <FailureBanner error={mark.error} />
      {mayDismiss && (
        <View style={styles.actions}>
          <Button
            compact
            variant="plain"
            label={t(dismissed ? 'showAgain' : 'common:dismiss')}
            loading={mark.isPending}
            onPress={() => mark.mutate({ dismissed: !dismissed })}
          />
          {!isFolded && <MistakenButton meter={meter} finding={finding} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.md,
    marginVertical: -space.sm,
  },
});
