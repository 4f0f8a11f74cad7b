import type { Meter } from '@smart-meter/core/api/meters';
import type { Question as Subject } from '@smart-meter/core/health/kinds';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { NoteLine } from '@/shared/components/NoteLine';
import { useAnswer } from '../hooks/useHealth';

/** Something that the readings cannot tell, and someone at the site can. */
export function Question({ meter, question }: { meter: Meter; question: Subject }) {
  const { t } = useTranslation('health');
  const reply = useAnswer(meter.id);
  return (
    <>
      <View style={styles.texts}>
        <AppText variant="strong">{t(`questions.${question}.ask`)}</AppText>
        <AppText variant="caption" color="muted">
          {t(`questions.${question}.why`)}
        </AppText>
      </View>
      {may(meter.role, 'install') ? (
        <Columns minWidth={130}>
          {[true, false].map((answer) => (
            <Button
              key={String(answer)}
              compact
              variant="secondary"
              label={t(`questions.${question}.${answer ? 'yes' : 'no'}`)}
              loading={reply.isPending && reply.variables.answer === answer}
              disabled={reply.isPending}
              onPress={() => reply.mutate({ question, answer })}
            />
          ))}
        </Columns>
      ) : (
        <NoteLine icon="lock-closed-outline" text={t('questions.notYours')} />
      )}
      <FailureBanner error={reply.error} />
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
