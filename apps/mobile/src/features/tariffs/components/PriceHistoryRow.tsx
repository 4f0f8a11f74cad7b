import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Explanation } from '@/shared/components/Explanation';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { answerText } from '../form/answers';
import { draftOf } from '../form/draft';
import { QUESTIONS } from '../form/questions';
import { periodText, pricePairText } from '../history';

interface Props {
  entry: Tariff;
  isOldest: boolean;
  /** Missing for someone who may not change it. */
  onPress?: () => void;
}

export function PriceHistoryRow({ entry, isOldest, onPress }: Props) {
  const { t } = useTranslation('tariffs');
  const { status, currency } = entry;
  const extras = answerText(draftOf(entry), ...QUESTIONS);
  const Row = onPress ? Touchable : View;
  return (
    <Row {...(onPress && { onPress: () => onPress() })} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText variant="strong">{periodText(entry, isOldest)}</AppText>
          {status !== 'past' && (
            <Badge label={t(`history.${status}`)} tone={status === 'current' ? 'good' : 'info'} />
          )}
        </View>
        <Explanation>{pricePairText(entry, currency)}</Explanation>
        {!!extras && <Explanation>{extras}</Explanation>}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  texts: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
