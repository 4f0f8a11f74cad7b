import { METER_NAME_MAX_LENGTH } from '@smart-meter/core/api/meters';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AllMetersCard } from '@/features/alerts';
import { ReplaceMeterCard } from '@/features/corrections';
import { PhaseTable, PowerTiles } from '@/features/dashboard';
import { HealthLine } from '@/features/health';
import { LiveStatus } from '@/features/live/components/LiveStatus';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { SimpleTariffFields } from '@/features/tariffs';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { NoteLine } from '@/shared/components/NoteLine';
import { TimeZoneField } from '@/shared/components/TimeZoneField';
import { useArrivalStatus } from '../../hooks/useArrivalStatus';
import { useMeterDetails } from '../../hooks/useMeterDetails';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { StepPage } from '../StepPage';

export function DetailsStep({ meter: arrived }: StateOf<'online'>) {
  const { t } = useTranslation('setup');
  const { act } = useWizard();
  // An earlier visit to this step may have saved a name.
  const meter = useMeter(arrived.id).data ?? arrived;
  const status = useArrivalStatus(meter.id);
  const { control, tariff, ...form } = useMeterDetails(meter, (checkNext) =>
    act({ type: 'finish', checkNext }),
  );
  const { cameWithPrices } = tariff;

  return (
    <StepPage
      number={7}
      title={t(`details.${status}.title`)}
      message={t(`details.${status}.message`)}
      dirty={form.isDirty}
      footer={
        <>
          <FailureBanner error={form.error} />
          <Button
            label={t('details.check')}
            loading={form.isSaving}
            onPress={() => form.save({ checkNext: true })}
          />
          <Button
            compact
            variant="plain"
            label={t('details.finish')}
            disabled={form.isSaving}
            onPress={form.save}
          />
        </>
      }
    >
      <LiveStatus meter={meter} />
      <PowerTiles meter={meter} />
      {meter.health.state === 'unchecked' ? (
        <NoteLine icon="help-circle-outline" text={t('details.unchecked')} />
      ) : (
        <HealthLine meter={meter} />
      )}
      <ReplaceMeterCard
        added={meter}
        onReplaced={({ id }) => act({ type: 'finish', replacedId: id })}
      />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('details.name')}
          invalidText={t('details.nameInvalid', { max: METER_NAME_MAX_LENGTH })}
          selectTextOnFocus
        />
        <Controller
          control={control}
          name="timezone"
          render={({ field, fieldState }) => (
            <TimeZoneField
              value={field.value}
              onChange={field.onChange}
              hint={t('details.zoneHint')}
              error={fieldState.error && t('details.zoneMissing')}
            />
          )}
        />
      </Card>
      <AllMetersCard />
      <Card title={t('details.tariff')}>
        <AppText color="muted">
          {t(cameWithPrices ? 'details.tariffKept' : 'details.tariffHint')}
        </AppText>
        <SimpleTariffFields {...tariff.fields} />
        {(tariff.isDirty || cameWithPrices) && (
          <Button
            variant="plain"
            label={t('details.skipTariff')}
            disabled={form.isSaving}
            onPress={() => form.save({ withTariff: false })}
          />
        )}
      </Card>
      <PhaseTable meter={meter} />
    </StepPage>
  );
}
