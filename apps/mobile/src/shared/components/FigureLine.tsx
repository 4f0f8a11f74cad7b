import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '@/lib/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  strong?: boolean;
  color?: ColorName;
  testID?: string;
}

/** A line as on a bill: its name on the left and its amount on the right. */
export function FigureLine({ label, value, strong, color, testID }: Props) {
  return (
    <View accessible style={styles.line}>
      <AppText variant={strong ? 'strong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText
        testID={testID}
        variant={strong ? 'heading' : 'strong'}
        color={color}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
