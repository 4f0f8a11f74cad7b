import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { METER_NAME_MAX_LENGTH, meterNameSchema, type Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { describeFailure } from '@/lib/failure';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { TextEditSheet } from '@/shared/components/TextEditSheet';
import { TimeZoneField } from '@/shared/components/TimeZoneField';

export function GeneralCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('meterSettings');
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState(false);
  const rename = useUpdateMeter(meter.id);
  const setZone = useUpdateMeter(meter.id);
  const params = { meterId: meter.id };
  const tariff = (
    <ListRow
      icon="pricetag-outline"
      title={t('tariff.title')}
      subtitle={t('tariff.subtitle')}
      onPress={() => navigation.navigate('Tariff', params)}
    />
  );
  const history = (
    <ListRow
      icon="time-outline"
      title={t('history.title')}
      subtitle={t('history.subtitle')}
      onPress={() => navigation.navigate('History', params)}
    />
  );
  if (!may(meter.role, 'manage')) {
    return (
      <Card>
        {may(meter.role, 'viewMoney') && tariff}
        {history}
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="pencil-outline"
        title={t('name.label')}
        subtitle={meter.name}
        onPress={() => setRenaming(true)}
      />
      {tariff}
      {history}
      <TimeZoneField
        value={(setZone.isPending && setZone.variables.timezone) || meter.timezone}
        hint={t('timeZoneHint')}
        error={setZone.error ? describeFailure(setZone.error) : undefined}
        onChange={(timezone) => setZone.mutate({ timezone })}
      />
      {renaming && (
        <TextEditSheet
          title={t('name.rename')}
          label={t('name.label')}
          initial={meter.name}
          schema={meterNameSchema}
          invalidText={t('name.invalid', { max: METER_NAME_MAX_LENGTH })}
          save={(name) => rename.mutateAsync({ name })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}
