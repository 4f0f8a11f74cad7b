import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Icon, type IconName } from '@/shared/components/Icon';
import { RowIcon } from '@/shared/components/RowIcon';
import { Touchable } from '@/shared/components/Touchable';
import type { Question } from '../../form/questions';

interface Props {
  question: Question;
  icon: IconName;
  /** Empty while the answer is that of a simple tariff. */
  answer: string;
  /** Why the answer cannot be billed, where no single field is to blame. */
  refusal?: string;
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** Folded, it still says what is in force. */
export function QuestionRow({ question, icon, answer, refusal, open, onToggle, children }: Props) {
  const { t } = useTranslation('tariffs');
  return (
    <View testID={`question-${question}`} style={styles.question}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.header}>
        <RowIcon
          name={icon}
          size={40}
          color={answer ? 'exportText' : 'muted'}
          tint={answer ? 'exportTint' : 'well'}
        />
        <View style={styles.texts}>
          <AppText variant="strong">{t(`questions.${question}`)}</AppText>
          <AppText variant="caption" color={answer ? 'exportText' : 'muted'}>
            {answer || t(`answers.simple.${question}`)}
          </AppText>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {!!refusal && <Banner tone="danger" message={refusal} />}
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.md },
  header: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
