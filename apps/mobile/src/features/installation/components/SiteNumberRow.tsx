import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { echoOf, entryOf, entryReader, numberEntrySchema } from '@/lib/numberEntry';
import { Button } from '@/shared/components/Button';
import { Explanation } from '@/shared/components/Explanation';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { ListRow } from '@/shared/components/ListRow';
import { NumberField } from '@/shared/components/NumberField';
import { Segments } from '@/shared/components/Segments';
import { Sheet } from '@/shared/components/Sheet';
import { useRoom } from '@/shared/hooks/useRoom';

const KINDS = {
  fuseAmps: 'amps',
  solarKWp: 'kWp',
  nominalVolts: 'volts',
  latitude: 'degrees',
} as const;
/** A number pad has no minus sign. */
const HEMISPHERES = ['north', 'south'] as const;

interface Props {
  meter: Meter;
  field: keyof typeof KINDS;
}

const hemisphereOf = (value: number | null) => (value !== null && value < 0 ? 'south' : 'north');

export function SiteNumberRow({ meter, field }: Props) {
  const { t } = useTranslation('installation');
  const [editing, setEditing] = useState(false);
  const { isStacked } = useRoom();
  const value = meter[field];
  const size = value !== null && echoOf(String(Math.abs(value)), KINDS[field], '');
  const shown = size && field === 'latitude' ? `${size} ${t(`site.${hemisphereOf(value)}`)}` : size;
  const text = shown || t(field === 'latitude' ? 'site.byZone' : 'site.notSet');
  return (
    <>
      <ListRow
        title={t(`site.${field}.title`)}
        {...(isStacked ? { subtitle: text } : { value: text })}
        onPress={() => setEditing(true)}
      />
      {editing && <NumberSheet meter={meter} field={field} onClose={() => setEditing(false)} />}
    </>
  );
}

function NumberSheet({ meter, field, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation(['installation', 'common']);
  const update = useUpdateMeter(meter.id);
  const stored = meter[field];
  const [hemisphere, setHemisphere] = useState<(typeof HEMISPHERES)[number]>(hemisphereOf(stored));
  const schema = z
    .object({ size: numberEntrySchema })
    .transform((entries, context) =>
      entryReader(entries, '', context).optional('size', KINDS[field]),
    );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema.transform((size) => ({ size }))),
    defaultValues: { size: entryOf(stored === null ? null : String(Math.abs(stored))) },
  });
  const save = handleSubmit(({ size }) => {
    const value = size === null ? null : Number(size) * (hemisphere === 'south' ? -1 : 1);
    update.mutate({ [field]: value }, { onSuccess: onClose });
  });
  return (
    <Sheet visible title={t(`site.${field}.title`)} dirty={formState.isDirty} onClose={onClose}>
      <Explanation>{t(`site.${field}.about`)}</Explanation>
      <NumberField
        control={control}
        name="size"
        kind={KINDS[field]}
        label={t(`site.${field}.label`)}
        hint={t(`site.${field}.hint`)}
      />
      {field === 'latitude' && (
        <Segments
          label={t('site.hemisphere')}
          options={HEMISPHERES.map((value) => ({ value, label: t(`site.${value}`) }))}
          value={hemisphere}
          onChange={setHemisphere}
        />
      )}
      <FailureBanner error={update.error} />
      <Button label={t('common:save')} loading={update.isPending} onPress={save} />
    </Sheet>
  );
}
