import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldTexts {
  label: string;
  error?: string;
  hint?: string;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldTexts & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="caption" color="dangerText">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    backgroundColor: colors.well,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingRight: space.md,
    fontSize: 16,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { paddingRight: space.md },
}));
