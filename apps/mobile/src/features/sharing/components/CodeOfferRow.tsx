import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { formatMoment } from '@/lib/locale';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import type { CodeOffer } from '../hooks/useCodeOffer';
import { CodeTicket } from './CodeTicket';

interface Props<Terms extends object> {
  kind: 'invite' | 'transfer';
  meter: Meter;
  offer: CodeOffer<Terms>;
  /** Those of the next code. */
  terms: Terms;
  icon: IconName;
  title: string;
  subtitle: string;
  sheetTitle?: string;
  /** What the code gives, and the choices about it. */
  children: ReactNode;
}

/** A row that says whether a code is outstanding, and its sheet, which makes and withdraws one. */
export function CodeOfferRow<Terms extends object>(props: Props<Terms>) {
  const { kind, meter, offer, terms, icon, title, subtitle, sheetTitle = title } = props;
  const { open, code, hasEnded, issue, withdraw } = offer;
  const { t } = useTranslation('sharing');
  const [visible, setVisible] = useState(false);
  const outstanding = open && t('code.outstanding', { moment: formatMoment(open.expiresAt) });
  const busy = issue.isPending || withdraw.isPending;
  const forgetFailures = () => [issue, withdraw].forEach(({ reset }) => reset());

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={outstanding || subtitle}
        look={open ? 'chosen' : 'plain'}
        onPress={() => {
          forgetFailures();
          setVisible(true);
        }}
      />
      <Sheet visible={visible} title={sheetTitle} busy={busy} onClose={() => setVisible(false)}>
        {code && <CodeTicket key={code.code} kind={kind} meter={meter} issued={code} />}
        {!code && !!outstanding && (
          <Banner tone="info" icon="time" title={outstanding} message={t('code.unseen')} />
        )}
        {hasEnded && <Banner tone="neutral" message={t('code.ended')} />}
        {props.children}
        <FailureBanner error={issue.error ?? withdraw.error} />
        {!code && (
          <Button
            label={t(open ? 'code.replace' : `${kind}.create`)}
            loading={issue.isPending}
            disabled={busy}
            onPress={() => {
              withdraw.reset();
              issue.mutate(terms);
            }}
          />
        )}
        {open && (
          <Button
            variant="danger"
            label={t('code.withdraw')}
            loading={withdraw.isPending}
            disabled={busy}
            onPress={() => {
              issue.reset();
              withdraw.mutate();
            }}
          />
        )}
      </Sheet>
    </>
  );
}
