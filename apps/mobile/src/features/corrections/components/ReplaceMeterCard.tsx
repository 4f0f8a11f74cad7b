import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { may } from '@smart-meter/core/roles';
import { useMeters } from '@/features/meters/hooks/useMeter';
import { hasCode } from '@/lib/failure';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';
import { NoteLine } from '@/shared/components/NoteLine';
import { PickerSheet } from '@/shared/components/PickerSheet';
import { useReplaceMeter } from '../hooks/useCorrections';

interface Props {
  /** The meter that has just come online. */
  added: Meter;
  onReplaced: (site: Meter) => void;
}

/** Draws nothing for someone who owns no other meter. */
export function ReplaceMeterCard({ added, onReplaced }: Props) {
  const { t } = useTranslation('corrections');
  const [picking, setPicking] = useState(false);
  const [site, setSite] = useState<Meter>();
  const replace = useReplaceMeter(added.id, onReplaced);
  const others = (useMeters().data ?? []).filter(
    ({ id, role, state }) => id !== added.id && may(role, 'manage') && state !== 'provisioning',
  );
  if (others.length === 0) return null;

  const choose = (meter: Meter | undefined) => {
    replace.reset();
    setSite(meter);
  };
  const hasHistory = hasCode(replace.error, 'has_history');
  return (
    <Card>
      <ListRow
        icon="swap-horizontal"
        title={t('replace.title')}
        subtitle={t('replace.subtitle')}
        onPress={() => (others.length === 1 ? choose(others[0]) : setPicking(true))}
      />
      <PickerSheet
        visible={picking}
        title={t('replace.pick')}
        options={others.map(({ id, name, serial }) => ({ value: id, label: name, detail: serial }))}
        onSelect={(id) => choose(others.find((meter) => meter.id === id))}
        onClose={() => setPicking(false)}
      />
      {site && (
        <ConfirmSheet
          visible
          title={t('replace.question', { name: site.name })}
          message={t('replace.message', {
            name: site.name,
            serial: added.serial,
            oldSerial: site.serial,
          })}
          confirmLabel={t('replace.confirm')}
          loading={replace.isPending}
          error={hasHistory ? undefined : replace.error}
          onConfirm={() => replace.mutate(site.id)}
          onClose={() => setSite(undefined)}
        >
          {hasSolar(added.kind) !== hasSolar(site.kind) && (
            <NoteLine
              icon="sunny-outline"
              text={t(hasSolar(added.kind) ? 'replace.gainsSolar' : 'replace.losesSolar')}
            />
          )}
          {hasHistory && <Banner tone="warning" message={t('replace.hasHistory')} />}
        </ConfirmSheet>
      )}
    </Card>
  );
}
