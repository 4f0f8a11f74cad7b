import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { numberText } from '@/lib/figures';
import { radius, space, useColors } from '@/lib/theme';
import { NoteLine } from '@/shared/components/NoteLine';
import { useAdvice } from '../hooks/useAdvice';

const LOOKS = {
  spareSolar: { icon: 'sunny', color: 'exportText', tint: 'exportTint' },
  bestHours: { icon: 'time', color: 'solarText', tint: 'solarTint' },
  dearAhead: { icon: 'trending-up', color: 'warningText', tint: 'warningTint' },
  dearNow: { icon: 'pricetag', color: 'warningText', tint: 'warningTint' },
} as const;

export function AdviceLine({ meter }: { meter: Meter }) {
  const { t } = useTranslation(['dashboard', 'live']);
  const colors = useColors();
  const advice = useAdvice(meter);
  if (!advice) return null;
  const { tint, ...look } = LOOKS[advice.kind];
  const text =
    advice.kind === 'spareSolar'
      ? t('advice.spareSolar', {
          power: `${numberText(advice.watts / 1000)}\u00a0${t('live:unit')}`,
        })
      : t(`advice.${advice.kind}`, { from: advice.from, to: advice.to });
  return (
    <View style={[styles.box, { backgroundColor: colors[tint] }]}>
      <NoteLine testID="advice" text={text} {...look} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.control },
});
