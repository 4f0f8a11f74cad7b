import { Switch } from 'react-native';
import { useColors } from '@/lib/theme';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      // A switch, unlike a view, does not translate aria-label.
      accessibilityLabel={label}
      hitSlop={10}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={colors.knob}
      trackColor={{ true: colors.accent, false: colors.outline }}
    />
  );
}
