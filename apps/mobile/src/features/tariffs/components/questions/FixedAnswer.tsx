import { useTranslation } from 'react-i18next';
import { NumberField } from '@/shared/components/NumberField';
import type { AnswerProps } from './props';

const CHARGES = [
  ['standingChargePerDay', 'dailyCharge'],
  ['fixedCharge', 'amount'],
  ['minimumCharge', 'amount'],
] as const;

export function FixedAnswer({ control, currency }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  return CHARGES.map(([name, kind]) => (
    <NumberField
      key={name}
      control={control}
      name={name}
      kind={kind}
      currency={currency}
      label={t(`fixed.${name}`)}
      hint={t(`fixed.${name}Hint`)}
    />
  ));
}
