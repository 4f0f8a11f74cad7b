import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Segments } from '@/shared/components/Segments';
import type { DraftControl, TariffDraft } from '../../form/draft';

interface Props<Value extends string | number> {
  control: DraftControl;
  name: FieldPathByValue<TariffDraft, string | number>;
  label: string;
  values: readonly Value[];
  titleOf: (value: Value) => string;
  /** Without it, the choices are short enough for segments. */
  detailOf?: (value: Value) => string;
}

/** A field of the form with a few fixed answers. */
export function Choice<Value extends string | number>(props: Props<Value>): ReactNode {
  const { control, name, label, values, titleOf, detailOf } = props;
  const { field } = useController({ control, name });
  const options = values.map((value) => {
    const title = titleOf(value);
    return { value: `${value}`, title, label: title, detail: detailOf?.(value) };
  });
  const Group = detailOf ? ChoiceGroup : Segments;
  return (
    <FieldFrame label={label}>
      <Group
        label={label}
        options={options}
        value={`${field.value}`}
        onChange={(chosen) => field.onChange(values.find((value) => `${value}` === chosen))}
      />
    </FieldFrame>
  );
}
