import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, space, useColors } from '@/lib/theme';
import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, styles.box, focused && field.focused]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={field.input}
      />
      {value !== '' && (
        <IconButton bare icon="close-circle" label={t('clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: space.sm } });
