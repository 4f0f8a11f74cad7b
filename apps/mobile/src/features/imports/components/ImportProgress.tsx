import { View } from 'react-native';
import { space } from '@/lib/theme';
import { AmountBar } from '@/shared/components/AmountBar';
import { AppText } from '@/shared/components/AppText';

export function ImportProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={{ gap: space.sm }}
    >
      <AppText variant="label" color="muted" numberOfLines={2}>
        {label}
      </AppText>
      <AmountBar fraction={fraction} color="accent" />
    </View>
  );
}
