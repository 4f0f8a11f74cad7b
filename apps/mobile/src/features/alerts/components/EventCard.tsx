import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AlertEvent } from '@smart-meter/core/api/alerts';
import { formatMoment } from '@/lib/locale';
import { radius, space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { RowIcon } from '@/shared/components/RowIcon';
import { Touchable } from '@/shared/components/Touchable';
import { describeEvent, KIND_TILES } from '../wording';

export function EventCard({ event, onPress }: { event: AlertEvent; onPress: () => void }) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  return (
    <Touchable testID="alert-event" onPress={onPress}>
      <Card style={styles.card}>
        <RowIcon {...KIND_TILES[event.kind]} />
        <View style={styles.texts}>
          <AppText variant={event.read ? 'body' : 'strong'} color={event.read ? 'muted' : 'ink'}>
            {describeEvent(event)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatMoment(event.ts)}
          </AppText>
        </View>
        {!event.read && <View role="img" aria-label={t('history.unread')} style={styles.dot} />}
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
  dot: {
    width: 10,
    height: 10,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.unread,
  },
}));
