import { zodResolver } from '@hookform/resolvers/zod';
import type { PaperBill } from '@smart-meter/core/api/bills';
import { isSameBill } from '@smart-meter/core/money/same-bill';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiRange, type DateSpan } from '@/lib/dates';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { DateSpanFields } from '@/shared/components/DateSpanFields';
import { Explanation } from '@/shared/components/Explanation';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { NumberField } from '@/shared/components/NumberField';
import { Segments } from '@/shared/components/Segments';
import { Sheet } from '@/shared/components/Sheet';
import { cycleText } from '../cycles';
import { useSavePaperBill } from '../hooks/usePaperBills';
import { paperBillFormSchema, paperDraftOf } from '../schemas/paperBill.schema';

interface Props {
  meterId: string;
  currency: string;
  today: string;
  /** Missing for a new entry. */
  paper?: PaperBill;
  entered: readonly PaperBill[];
  likelySpan: DateSpan;
  onSaved: (paper: PaperBill) => void;
  onClose: () => void;
}

export function PaperBillSheet({
  meterId,
  currency,
  today,
  paper,
  entered,
  likelySpan,
  onSaved,
  onClose,
}: Props) {
  const { t } = useTranslation('bills');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(paperBillFormSchema(currency)),
    defaultValues: paperDraftOf(paper, likelySpan, currency),
  });
  const { isDirty } = useFormState({ control });
  const span = useController({ control, name: 'span' }).field;
  const balance = useController({ control, name: 'balance' }).field;
  const [carries, setCarries] = useState(!!(paper?.bankedKWh ?? paper?.credit));
  const save = useSavePaperBill(meterId, paper?.from);
  // Not the entry that is being edited, nor this one after its reply was lost.
  const own = [paper?.from, save.variables?.from];
  const replaced = entered.find(
    (other) => !own.includes(other.from) && isSameBill(other, toApiRange(span.value)),
  );
  const energy = { control, kind: 'kWh' } as const;
  const money = { control, currency, kind: 'amount' } as const;

  return (
    <Sheet visible title={t('paper.one')} dirty={isDirty} onClose={onClose}>
      <DateSpanFields value={span.value} today={today} onChange={span.onChange} />
      {replaced && (
        <Banner tone="warning" message={t('paper.replaces', { cycle: cycleText(replaced) })} />
      )}
      <NumberField {...money} name="total" label={t('total')} hint={t('paper.totalHint')} />
      <Segments
        label={t('paper.balance')}
        options={(['toPay', 'inCredit'] as const).map((value) => ({
          value,
          label: t(`paper.${value}`),
        }))}
        value={balance.value}
        onChange={balance.onChange}
      />
      <Columns minWidth={130}>
        <NumberField {...energy} name="importKWh" label={t('import')} hint={t('paper.optional')} />
        <NumberField {...energy} name="exportKWh" label={t('export')} hint={t('paper.optional')} />
      </Columns>
      {carries ? (
        <>
          <Columns minWidth={130}>
            <NumberField {...energy} name="bankedKWh" label={t('paper.bank')} />
            <NumberField {...money} name="credit" label={t('paper.credit')} />
          </Columns>
          <Explanation>{t('paper.carriesHint')}</Explanation>
        </>
      ) : (
        <Button
          compact
          variant="plain"
          label={t('paper.carries')}
          onPress={() => setCarries(true)}
        />
      )}
      <FailureBanner error={save.failure} />
      <Button
        label={t('paper.save')}
        loading={save.isPending}
        onPress={handleSubmit((input) => save.mutate(input, { onSuccess: onSaved }))}
      />
    </Sheet>
  );
}
