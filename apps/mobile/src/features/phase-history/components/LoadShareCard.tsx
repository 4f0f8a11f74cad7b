import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhaseLetter } from '@/features/live/components/PhaseLetter';
import { shareText } from '@/lib/figures';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import type { PhaseView } from '../phaseView';

/** The largest share may pass an equal one by this factor, and the load still counts as even. */
const EVEN_WITHIN = 1.2;

const clockText = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** Which phase carries the load, and when. */
export function LoadShareCard({ meter, view }: { meter: Meter; view: PhaseView }) {
  const { t } = useTranslation('phaseHistory');
  const styles = useStyles();
  const colors = useColors();
  const shares = view.history.totals.flatMap(({ phase, loadShare, busiestHour }) =>
    loadShare !== null && meter.phasesInUse.includes(phase)
      ? { phase, loadShare, busiestHour }
      : [],
  );
  const [heaviest] = [...shares].sort((a, b) => b.loadShare - a.loadShare);
  if (!heaviest) return null;

  const isEven = heaviest.loadShare * shares.length <= EVEN_WITHIN;
  const title = isEven
    ? t('load.even')
    : t('load.heaviest', { phase: phaseNameOf(meter, heaviest.phase) });
  return (
    <Card title={title} testID="load-share">
      {shares.map(({ phase, loadShare, busiestHour }) => {
        const name = phaseNameOf(meter, phase);
        const share = shareText(loadShare);
        const when =
          busiestHour === null
            ? ''
            : t('load.busiest', { from: clockText(busiestHour), to: clockText(busiestHour + 1) });
        return (
          <View
            key={phase}
            accessible
            role="group"
            aria-label={t('load.spoken', { phase: name, share, when })}
            style={styles.row}
          >
            <PhaseLetter phase={phase} name={name} />
            <View aria-hidden style={styles.body}>
              <View style={styles.texts}>
                <AppText variant="strong">{share}</AppText>
                <AppText variant="caption" color="muted">
                  {when}
                </AppText>
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.fill,
                    { flex: loadShare, backgroundColor: colors[`phase${phase}`] },
                  ]}
                />
              </View>
            </View>
          </View>
        );
      })}
      {view.history.buckets.some(({ suspect }) => suspect) && (
        <NoteLine icon="information-circle-outline" color="warningText" text={t('load.suspect')} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  body: { flex: 1, gap: space.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  fill: { borderRadius: radius.pill },
}));
