import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { ChoiceRow } from './ChoiceRow';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; title: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few that each need a sentence. */
export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          title={option.title}
          detail={option.detail}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
