import type { Meter } from '@smart-meter/core/api/meters';
import { PHASE_NAMINGS, phaseNameOf } from '@smart-meter/core/api/site';
import { hasSolar, PHASES, type Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { space } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';
import { Divider } from '@/shared/components/Divider';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Segments } from '@/shared/components/Segments';
import { Setting } from './Setting';
import { SiteNumberRow } from './SiteNumberRow';

const ANSWERS = ['yes', 'no'] as const;
const answerOf = (flag: boolean | null) => (flag === null ? 'unanswered' : flag ? 'yes' : 'no');

/** What the meter cannot work out by itself. Each answer is saved as it is given. */
export function SiteQuestions({ meter }: { meter: Meter }) {
  const { t } = useTranslation('installation');
  const update = useUpdateMeter(meter.id);
  const isSolar = hasSolar(meter.kind);
  const inUse = (update.isPending && update.variables.phasesInUse) || meter.phasesInUse;

  const toggle = (phase: Phase) => {
    const phasesInUse = PHASES.filter((each) => inUse.includes(each) !== (each === phase));
    if (phasesInUse.length > 0) update.mutate({ phasesInUse });
  };
  const yesOrNo = (
    field: 'battery' | 'unmeteredSolar',
    subject: 'battery' | 'solar' | 'otherSolar',
  ) => (
    <Setting title={t(`site.${subject}.title`)} about={t(`site.${subject}.about`)}>
      <Segments
        label={t(`site.${subject}.title`)}
        options={ANSWERS.map((value) => ({ value, label: t(value) }))}
        value={answerOf(meter[field])}
        onChange={(answer) => update.mutate({ [field]: answer === 'yes' })}
      />
    </Setting>
  );

  return (
    <>
      <FailureBanner error={update.error} />
      {meter.kind !== 'single_phase' && (
        <>
          <Setting title={t('site.phaseNames')}>
            <Segments
              label={t('site.phaseNames')}
              options={PHASE_NAMINGS.map((names) => ({
                value: names.join(),
                label: names.join(' '),
              }))}
              value={meter.phaseNames.join()}
              onChange={(names) => update.mutate({ phaseNames: names.split(',') })}
            />
          </Setting>
          <Setting title={t('site.phasesInUse.title')} about={t('site.phasesInUse.about')}>
            <View role="group" aria-label={t('site.phasesInUse.title')} style={styles.chips}>
              {PHASES.map((phase) => (
                <Chip
                  key={phase}
                  label={t('site.phase', { phase: phaseNameOf(meter, phase) })}
                  selected={inUse.includes(phase)}
                  onPress={() => toggle(phase)}
                />
              ))}
            </View>
          </Setting>
        </>
      )}
      {yesOrNo('battery', 'battery')}
      {yesOrNo('unmeteredSolar', isSolar ? 'otherSolar' : 'solar')}
      <Divider />
      <SiteNumberRow meter={meter} field="fuseAmps" />
      {isSolar && <SiteNumberRow meter={meter} field="solarKWp" />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
