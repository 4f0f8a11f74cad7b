import type { CommissioningRecord } from '@smart-meter/core/api/commissioning';
import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { useTranslation } from 'react-i18next';
import { ChecksCard } from '@/features/health';
import { ampsText, numberText, voltsText } from '@/lib/figures';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { StatusHeading } from '@/shared/components/StatusHeading';
import { recordDateText, RESULT_LOOKS } from '../recordLooks';
import { ClampResults } from './ClampResults';
import { SignalRow } from './SignalRow';

export function RecordView({ meter, record }: { meter: Meter; record: CommissioningRecord }) {
  const { t } = useTranslation('commissioning');
  const { site, result, readings, wiring } = record;
  const isOtherMeter = record.serial !== meter.serial;
  const isRewired =
    `${wiring.invert} ${wiring.phaseOf} ${wiring.gridClamps}` !==
    `${meter.invert} ${meter.phaseOf} ${meter.gridClamps}`;
  const kW = (watts: number) => numberText(Math.abs(watts) / 1000, 2);
  return (
    <>
      {(isOtherMeter || isRewired) && (
        <Banner tone="warning" message={t(isOtherMeter ? 'record.otherMeter' : 'record.rewired')} />
      )}
      <Card large testID="record">
        <StatusHeading
          {...RESULT_LOOKS[result]}
          title={t(`results.${result}`)}
          subtitle={t('record.byline', {
            date: recordDateText(record),
            by: record.by ?? t('record.nobody'),
          })}
        />
        <ClampResults site={site} results={record.clamps} />
        <SignalRow rssi={record.rssi} />
      </Card>
      <Card title={t('record.readings')}>
        {readings.map(({ phase, gridW, solarW, volts, amps }) => (
          <ListRow
            key={phase}
            title={t('record.phase', { phase: phaseNameOf(site, phase) })}
            subtitle={[
              t(gridW < 0 ? 'record.export' : 'record.import', { kW: kW(gridW) }),
              solarW !== undefined && t('record.solar', { kW: numberText(solarW / 1000, 2) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={[volts !== undefined && voltsText(volts), amps !== undefined && ampsText(amps)]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
        <ListRow
          title={record.serial}
          subtitle={t('record.firmware', { version: record.firmware })}
        />
      </Card>
      <ChecksCard
        title={t('record.checks')}
        site={{ ...site, timezone: meter.timezone }}
        checks={record.checks}
      />
    </>
  );
}
