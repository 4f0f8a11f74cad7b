import { channelsToFlip, type WiringFault } from '@smart-meter/core/power/wiring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button, type ButtonProps } from '@/shared/components/Button';

interface Props {
  fault: WiringFault;
  busy: boolean;
  onFlip: (channels: number[]) => void;
  onAnswer: (siteHasSolar: boolean) => void;
  onSeeClamps?: () => void;
  onDismiss: () => void;
}

export function FaultBanner({ fault, busy, onFlip, onAnswer, onSeeClamps, onDismiss }: Props) {
  const { t } = useTranslation('wiring');
  const count = fault.phases.length;
  const [first = '', second = '', third = ''] = fault.phases;
  const phases = second
    ? t(third ? 'phases.three' : 'phases.two', { first, second, third })
    : first;

  const channels = channelsToFlip(fault);
  const actions: ButtonProps[] = [];
  if (channels.length > 0) {
    actions.push({
      label: t('flip', { count }),
      icon: 'swap-horizontal',
      variant: 'primary',
      onPress: () => onFlip(channels),
    });
  } else if (fault.kind === 'unexplainedExport') {
    actions.push(
      { label: t('hasSolar'), onPress: () => onAnswer(true) },
      { label: t('hasNoSolar'), onPress: () => onAnswer(false) },
    );
  } else if (fault.kind === 'negativeLoad' && onSeeClamps) {
    actions.push({ label: t('seeClamps'), onPress: onSeeClamps });
  }

  return (
    <Banner
      testID="wiring-fault"
      tone="warning"
      title={t(`faults.${fault.kind}.title`, { count, phases })}
      message={t(`faults.${fault.kind}.message`)}
      onDismiss={onDismiss}
    >
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} compact variant="secondary" disabled={busy} {...action} />
          ))}
        </View>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});
