import { MAX_TYPED_LENGTH } from '@smart-meter/core/money/typed-number';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Button } from './Button';
import { Columns } from './Columns';
import { TextField } from './TextField';
import {
  echoOf,
  entryOf,
  readEntry,
  shownOf,
  type NumberEntry,
  type NumberKind,
} from '@/lib/numberEntry';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, NumberEntry>;
  kind: NumberKind;
  currency?: string;
  label: string;
  /** Shown until there is a number to echo. */
  hint?: string;
}

/** Echoes what was typed as the app reads it, and asks when it could mean two things. */
export function NumberField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { control, name, kind, currency = '', label, hint } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // Half-typed text is not questioned.
  const [typing, setTyping] = useState(false);
  const entry: NumberEntry = value;
  const typed = readEntry(entry, kind, currency);
  const choices =
    typed.kind === 'ambiguous' && (!typing || fieldState.error) ? typed.choices : null;
  const question = choices && t('number.ambiguous', { value: echoOf(choices[0], kind, currency) });

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        inputMode="decimal"
        maxLength={MAX_TYPED_LENGTH + 1}
        suffix={t(`number.units.${kind}`, { currency })}
        value={entry.text}
        error={question ?? fieldState.error?.message}
        hint={typed.kind === 'number' ? echoOf(typed.value, kind, currency) : hint}
        onChangeText={(text) => {
          setTyping(true);
          onChange({ text });
        }}
        onBlur={() => {
          setTyping(false);
          onBlur();
        }}
      />
      {choices && (
        <Columns minWidth={130}>
          {choices.map((choice, index) => (
            <Button
              key={choice}
              compact
              variant="secondary"
              label={t(index === 0 ? 'number.yes' : 'number.no', {
                value: shownOf(choice, kind, currency),
              })}
              onPress={() => onChange(entryOf(choice, currency))}
            />
          ))}
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
