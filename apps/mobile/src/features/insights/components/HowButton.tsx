import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/Sheet';

/** Keeps a card's formulas behind a tap. */
export function HowButton({ subject, paragraphs }: { subject: string; paragraphs: string[] }) {
  const { t } = useTranslation('insights');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.button}>
      <IconButton
        bare
        icon="help-circle-outline"
        label={t('how', { subject })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet visible title={subject} onClose={() => setIsOpen(false)}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Sheet>
      )}
    </View>
  );
}

// The target stays a thumb's size without making the card's header taller.
const styles = StyleSheet.create({ button: { margin: -space.md } });
