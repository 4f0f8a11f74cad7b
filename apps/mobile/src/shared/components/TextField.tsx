import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useColors } from '@/lib/theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldTexts } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps, FieldTexts {
  /** A unit, shown inside the field. */
  suffix?: string;
  /** A password: hidden until asked, and never corrected or capitalised. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** A password that is shown would otherwise get a keyboard that learns it, or curls its quotes. */
const SHOWN_SECRET_KEYBOARDS: Partial<Record<typeof Platform.OS, TextInputProps['keyboardType']>> =
  { android: 'visible-password', ios: 'ascii-capable' };

export function TextField({ label, error, hint, suffix, secret, style, ...input }: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          // Turning secureTextEntry off also clears Android's password keyboard, so it gets a new field.
          key={Platform.OS === 'android' && revealed ? 'shown' : 'plain'}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          secureTextEntry={(secret && !revealed) || undefined}
          keyboardType={revealed ? SHOWN_SECRET_KEYBOARDS[Platform.OS] : undefined}
          {...(secret && verbatim)}
          {...input}
          autoFocus={input.autoFocus || focused}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {!!suffix && (
          <AppText color="muted" style={styles.trailing}>
            {suffix}
          </AppText>
        )}
        {secret && (
          <IconButton
            bare
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hideSecret' : 'showSecret')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
