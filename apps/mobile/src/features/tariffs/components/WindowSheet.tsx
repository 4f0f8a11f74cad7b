import { zodResolver } from '@hookform/resolvers/zod';
import type { TariffWindow } from '@smart-meter/core/api/tariffs';
import { slotOf } from '@smart-meter/core/tariff/windows';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { weekdayText } from '@/lib/dates';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { Columns } from '@/shared/components/Columns';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Sheet } from '@/shared/components/Sheet';
import { windowFormSchema, type WindowDraft } from '../schemas/window.schema';
import { WEEKDAYS } from '../week';
import { NumberField } from '@/shared/components/NumberField';
import { TimeField } from './TimeField';

interface Props {
  draft: WindowDraft;
  currency: string;
  others: readonly TariffWindow[];
  onKeep: (window: TariffWindow) => void;
  /** Missing for a new window. */
  onRemove?: () => void;
  onClose: () => void;
}

export function WindowSheet({ draft, currency, others, onKeep, onRemove, onClose }: Props) {
  const { t } = useTranslation('tariffs');
  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(windowFormSchema(currency, others)),
    defaultValues: draft,
  });
  const days = useController({ control, name: 'days' }).field;
  const from = useController({ control, name: 'from' }).field;
  const to = useController({ control, name: 'to' }).field;
  const { errors, isDirty, isSubmitted } = formState;

  // An overlap depends on all three fields, so a change to any of them may end it.
  const change = (field: { onChange: (value: unknown) => void }, value: unknown) => {
    field.onChange(value);
    if (isSubmitted) void trigger();
  };
  const toggle = (day: number) =>
    change(
      days,
      WEEKDAYS.filter((each) => days.value.includes(each) !== (each === day)),
    );
  const wraps = slotOf(to.value) > 0 && slotOf(to.value) < slotOf(from.value);
  const price = { control, kind: 'price', currency } as const;

  return (
    <Sheet
      visible
      title={t(onRemove ? 'window.editTitle' : 'window.addTitle')}
      dirty={isDirty}
      onClose={onClose}
    >
      <FieldFrame label={t('window.days')} error={errors.days?.message}>
        <View role="group" aria-label={t('window.days')} style={styles.days}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              label={weekdayText(day, 'narrowWeekday')}
              accessibilityLabel={weekdayText(day, 'weekday')}
              selected={days.value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
      </FieldFrame>
      <Columns>
        <TimeField
          label={t('window.from')}
          value={from.value}
          onChange={(time) => change(from, time)}
        />
        <TimeField label={t('window.to')} value={to.value} onChange={(time) => change(to, time)} />
      </Columns>
      {!!errors.to?.message && <Banner tone="danger" message={errors.to.message} />}
      {wraps && (
        <Banner tone="neutral" message={t('window.wraps', { from: from.value, to: to.value })} />
      )}
      <NumberField {...price} name="importPrice" label={t('importPrice')} />
      <NumberField {...price} name="exportPrice" label={t('exportPrice')} />
      <View style={styles.buttons}>
        <Button label={t('window.keep')} onPress={handleSubmit(onKeep)} />
        {onRemove && <Button variant="danger" label={t('window.remove')} onPress={onRemove} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  buttons: { gap: space.sm },
});
