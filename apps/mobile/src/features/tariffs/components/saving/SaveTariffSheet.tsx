import type { Tariff, TariffInput } from '@smart-meter/core/api/tariffs';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spanOfCycle, type Cycle } from '@/features/bills';
import { shiftDate, spanOf } from '@/lib/dates';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { DateField } from '@/shared/components/DateField';
import { DateSpanFields } from '@/shared/components/DateSpanFields';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Sheet } from '@/shared/components/Sheet';
import { useMeterToday } from '../../hooks/useMeterToday';
import { useTariffMutation } from '../../hooks/useTariffMutation';
import { useTariffPreview } from '../../hooks/useTariffPreview';
import { inputOf, saveKindOf, type Start } from '../../saving';
import { tariffService } from '../../services/tariff.service';
import { ChangePreview } from './ChangePreview';

const STARTS = ['today', 'date', 'period', 'start'] as const;

interface Props {
  meterId: string;
  terms: TariffInput;
  history: readonly Tariff[];
  correcting?: Tariff;
  askedPeriod?: Cycle;
  onSaved: () => void;
  /** The server refused the preview or the save. */
  onError: (error: unknown) => void;
  onClose: () => void;
}

/** The last step of saving: from when the prices apply, and what that would change. */
export function SaveTariffSheet(props: Props) {
  const { meterId, terms, history, correcting, askedPeriod, onSaved, onError, onClose } = props;
  const { t } = useTranslation('tariffs');
  const today = useMeterToday(meterId);
  const [when, setWhen] = useState<Start['when']>(askedPeriod ? 'period' : 'today');
  const [pickedDate, setPickedDate] = useState(correcting?.effectiveFrom);
  const [pickedPeriod, setPickedPeriod] = useState(askedPeriod && spanOfCycle(askedPeriod));

  const kind = saveKindOf(terms.currency, history, correcting);
  const date = pickedDate ?? today;
  const period = pickedPeriod ?? spanOf('month', shiftDate(today, 'month', -1), today);
  const input = inputOf(terms, kind, { when, date, period }, correcting);
  const preview = useTariffPreview(meterId, input);
  const save = useTariffMutation(meterId, tariffService.save, t('saving.saved'));
  const report = useEffectEvent(onError);
  useEffect(() => {
    if (preview.error) report(preview.error);
  }, [preview.error]);

  // The preview would push the failure out of sight, and after a lost reply warn of this very save.
  const hasFailed = save.isError && hashKey([save.variables]) === hashKey([input]);
  const isChange = kind === 'change';
  const asksDate = kind === 'correction' ? correcting !== history[0] : isChange && when === 'date';
  return (
    <Sheet
      visible
      title={t(`saving.titles.${kind}`, { currency: terms.currency })}
      busy={save.isPending}
      onClose={onClose}
    >
      {kind === 'new_currency' && (
        <Banner
          tone="warning"
          message={t('saving.newCurrency', { previous: history[0]?.currency ?? '' })}
        />
      )}
      {(kind === 'first' || kind === 'correction') && (
        <AppText color="muted">{t(`saving.${kind}`)}</AppText>
      )}
      {isChange && (
        <ChoiceGroup
          label={t('saving.titles.change')}
          options={STARTS.map((value) => ({
            value,
            title: t(`saving.${value}`),
            detail:
              value === when ? t(`saving.${value}Detail`, { count: history.length }) : undefined,
          }))}
          value={when}
          onChange={setWhen}
        />
      )}
      {asksDate && (
        <DateField label={t('saving.appliesFrom')} value={date} onChange={setPickedDate} />
      )}
      {isChange && when === 'period' && (
        <DateSpanFields value={period} today={today} onChange={setPickedPeriod} />
      )}
      {!hasFailed && (
        <ChangePreview preview={preview} showsHistory={isChange || kind === 'correction'} />
      )}
      <FailureBanner error={save.failure} />
      <Button
        variant={kind === 'new_currency' ? 'danger' : 'primary'}
        label={t(kind === 'new_currency' ? 'saving.replaceHistory' : 'saving.save')}
        loading={save.isPending}
        onPress={() => save.mutate(input, { onSuccess: onSaved, onError })}
      />
    </Sheet>
  );
}
