import { MAX_WINDOWS } from '@smart-meter/core/tariff/windows';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { decimalOf, type NumberEntry } from '@/lib/numberEntry';
import { Explanation } from '@/shared/components/Explanation';
import { newWindow } from '../../form/draft';
import { WORKDAYS, type Times } from '../../times';
import { AddButton } from '../fields/AddButton';
import { Panel } from '../fields/Panel';
import { TimesField } from '../fields/TimesField';
import { TimesSheet } from '../fields/TimesSheet';
import { DayPicture, priceColor } from './DayPicture';
import { HolidaysField } from './HolidaysField';
import type { AnswerProps } from './props';
import { WindowPrices } from './WindowPrices';

const EVENING_PEAK: Times = { days: WORKDAYS, from: '17:00', to: '21:00' };

export function WindowsAnswer(props: AnswerProps) {
  const { control, currency } = props;
  const { t } = useTranslation('tariffs');
  const { fields, append, remove } = useFieldArray({ control, name: 'windows' });
  const [windows, base, demand, holidays] = useWatch({
    control,
    name: ['windows', 'importPrice', 'demand', 'holidays'],
  });
  const [adding, setAdding] = useState(false);

  const priceIn = (entry: NumberEntry) => decimalOf(entry, 'price', currency);
  const basePrice = Number(priceIn(base));
  const prices = windows.map(({ importPrice }) => Number(priceIn(importPrice) ?? basePrice));
  const times = windows.map((window) => window.times);

  return (
    <>
      {windows.length === 0 ? (
        <Explanation>{t('windows.intro')}</Explanation>
      ) : (
        <DayPicture windows={times} prices={prices} basePrice={basePrice} />
      )}
      {fields.map(({ id }, index) => (
        <Panel
          key={id}
          title={t('windows.window', { number: index + 1 })}
          mark={priceColor(prices[index] ?? basePrice, basePrice)}
          onRemove={() => remove(index)}
        >
          <TimesField
            control={control}
            name={`windows.${index}.times`}
            others={times.filter((_, other) => other !== index)}
          />
          <WindowPrices {...props} index={index} />
        </Panel>
      ))}
      {fields.length < MAX_WINDOWS && (
        <AddButton label={t('windows.add')} onPress={() => setAdding(true)} />
      )}
      {windows.length + demand.length + holidays.length > 0 && <HolidaysField {...props} />}
      {adding && (
        <TimesSheet
          title={t('windows.addTitle')}
          value={EVENING_PEAK}
          others={times}
          onKeep={(chosen) => {
            setAdding(false);
            append(newWindow(chosen), { shouldFocus: false });
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
