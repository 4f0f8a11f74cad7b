import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhaseLetter } from '@/features/live/components/PhaseLetter';
import { useSpokenFigures } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { space, TAP_SIZE } from '@/lib/theme';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useRoom } from '@/shared/hooks/useRoom';
import { phaseTitle, quantitiesOf, spokenFigures } from '../../quantities';
import { FuseHeadroom } from './FuseHeadroom';
import { PhaseCells } from './PhaseCells';
import { CHEVRON_SIZE, phaseColumns } from './phaseColumns';

interface Props {
  meter: Meter;
  phase: Phase;
  onOpen?: (phase: Phase) => void;
}

export function PhaseRow({ meter, phase, onOpen }: Props) {
  const { t } = useTranslation('dashboard');
  const { isTight, isStacked } = useRoom();
  const figures = useSpokenFigures(meter.id)?.phases.find((row) => row.phase === phase);
  const spoken = spokenFigures(meter, quantitiesOf(meter), figures, useIsLive(meter.id));
  const shared = {
    testID: `phase-${phase}`,
    'aria-label': `${phaseTitle(meter, phase)}. ${spoken}`,
    style: [phaseColumns.row, styles.row, isStacked && styles.apart],
  };
  const content = (
    <>
      <View style={phaseColumns.lead}>
        <PhaseLetter phase={phase} name={phaseNameOf(meter, phase)} />
      </View>
      <View style={styles.figures}>
        <PhaseCells meter={meter} phase={phase} />
        <FuseHeadroom meter={meter} phase={phase} />
      </View>
    </>
  );
  return onOpen ? (
    <Touchable {...shared} accessibilityHint={t('phases.openHint')} onPress={() => onOpen(phase)}>
      {content}
      {!isTight && <Icon name="chevron-forward" size={CHEVRON_SIZE} color="muted" />}
    </Touchable>
  ) : (
    <View accessible role="group" {...shared}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE + space.xs, paddingVertical: space.sm },
  figures: { flex: 1, gap: space.xs },
  apart: { alignItems: 'flex-start', paddingBottom: space.xxl },
});
