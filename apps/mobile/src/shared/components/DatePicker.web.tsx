import { localDateSchema } from '@smart-meter/core/api/energy';
import { use, useState } from 'react';
import { View } from 'react-native';
import { SchemeContext, themedStyles } from '@/lib/theme';
import type { DatePickerProps } from './DatePicker.types';

/** The browser's own date input lies unseen over the children and opens its calendar. */
export function DatePicker({ label, value, min, max, onChange, style, children }: DatePickerProps) {
  const styles = useStyles();
  const colorScheme = use(SchemeContext);
  // A date that is being typed passes through values that must not be chosen.
  const [typed, setTyped] = useState<string | null>(null);
  const isAllowed = (date: string) =>
    localDateSchema.safeParse(date).success && date >= (min ?? date) && date <= (max ?? date);

  return (
    <View style={[style, typed !== null && styles.focused]}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={typed ?? value}
        min={min}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setTyped(value)}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (isAllowed(target.value)) onChange(target.value);
        }}
        style={{ ...cover, colorScheme }}
      />
    </View>
  );
}

const cover = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
} as const;

const useStyles = themedStyles((colors) => ({
  focused: { outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1.5 },
}));
