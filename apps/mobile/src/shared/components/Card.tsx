import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cardShadow, radius, space, themedStyles } from '@/lib/theme';
import { AppText } from './AppText';

interface Props extends ViewProps {
  title?: string;
  /** Sits beside the title, and under it when there is no room. */
  action?: ReactNode;
  large?: boolean;
}

export function Card({ title, action, large, style, children, ...view }: Props) {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.card, large && styles.large, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="heading" heading={2} style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...cardShadow,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
  },
  large: { borderRadius: radius.sheet, padding: 18 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { flexShrink: 1 },
}));
