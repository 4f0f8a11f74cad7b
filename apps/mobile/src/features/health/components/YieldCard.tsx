import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import type { SolarPerformance } from '@smart-meter/core/api/solar';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { kWhText, numberText, UNKNOWN } from '@/lib/figures';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';

const PERIOD_DAYS = { today: 1, last30Days: 30, last365Days: 365 } as const;
const PERIODS = ['today', 'last30Days', 'last365Days'] as const;

export function YieldCard({ meter, solar }: { meter: Meter; solar: SolarPerformance }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { solarKWp } = solar;
  return (
    <Card title={t('solar.yield')} testID="solar-yield">
      {PERIODS.map((period) => {
        const { solarWh, kWhPerKWp, days } = solar[period];
        const energy = days > 0 ? kWhText(solarWh) : UNKNOWN;
        const perKWp =
          kWhPerKWp !== null &&
          days > 0 &&
          t('solar.perKWp', { value: numberText(kWhPerKWp, kWhPerKWp < 100 ? 1 : 0) });
        const isPart = days > 0 && days < PERIOD_DAYS[period];
        const detail = [perKWp && energy, isPart && t('solar.daysWithData', { count: days })]
          .filter(Boolean)
          .join(' · ');
        return (
          <View key={period}>
            <FigureLine strong label={t(`solar.periods.${period}`)} value={perKWp || energy} />
            {!!detail && <Explanation>{detail}</Explanation>}
          </View>
        );
      })}
      <Explanation>
        {solarKWp === null
          ? t('solar.needsKWp')
          : t('solar.ofKWp', { value: numberText(solarKWp) })}
      </Explanation>
      {solarKWp === null && may(meter.role, 'install') && (
        <Button
          compact
          variant="secondary"
          label={t('solar.setKWp')}
          onPress={() => navigation.navigate('InstallerSettings', { meterId: meter.id })}
        />
      )}
    </Card>
  );
}
