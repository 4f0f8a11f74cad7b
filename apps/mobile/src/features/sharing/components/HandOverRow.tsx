import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import type { TransferOptions } from '@smart-meter/core/api/sharing';
import { AppText } from '@/shared/components/AppText';
import { NoteLine } from '@/shared/components/NoteLine';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useTransferOffer } from '../hooks/useCodeOffer';
import { CodeOfferRow } from './CodeOfferRow';

export function HandOverRow({ meter }: { meter: Meter }) {
  const { t } = useTranslation('sharing');
  const offer = useTransferOffer(meter.id);
  const { open } = offer;
  const [chosen, setChosen] = useState<Partial<TransferOptions>>({});
  const terms = {
    includeCosts: chosen.includeCosts ?? open?.includeCosts ?? false,
    stayAsInstaller: chosen.stayAsInstaller ?? open?.stayAsInstaller ?? false,
  };
  const hasCosts = meter.systemCost !== null || meter.savedBefore !== null;
  const choice = (name: keyof TransferOptions) => (
    <SwitchRow
      title={t(`transfer.${name}`)}
      subtitle={t(`transfer.${name}Hint`)}
      value={terms[name]}
      onChange={(value) => setChosen({ ...chosen, [name]: value })}
    />
  );

  return (
    <CodeOfferRow
      kind="transfer"
      meter={meter}
      offer={offer}
      terms={terms}
      icon="swap-horizontal"
      title={t('transfer.title')}
      subtitle={t('transfer.subtitle')}
      sheetTitle={t('transfer.question')}
    >
      {open && hasCosts && (
        <NoteLine
          icon="cash-outline"
          text={t(open.includeCosts ? 'transfer.terms.withCosts' : 'transfer.terms.withoutCosts')}
        />
      )}
      {open?.stayAsInstaller && (
        <NoteLine icon="construct-outline" text={t('transfer.terms.staying')} />
      )}
      {!offer.code && (
        <>
          <AppText color="muted">{t('transfer.keeps')}</AppText>
          {hasCosts && choice('includeCosts')}
          {choice('stayAsInstaller')}
          <NoteLine icon="lock-closed-outline" text={t('transfer.privacy')} />
        </>
      )}
    </CodeOfferRow>
  );
}
