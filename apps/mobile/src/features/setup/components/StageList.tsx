import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { space, themedStyles, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';

export function StageList({ labels, doneCount }: { labels: string[]; doneCount: number }) {
  const { t } = useTranslation('setup');
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="list" aria-live="polite">
      {labels.map((label, index) => {
        const pending = index === doneCount ? 'active' : 'waiting';
        const status = index < doneCount ? 'done' : pending;
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={t(`stage.${status}`, { label })}
            style={styles.stage}
          >
            <View style={styles.mark}>
              {status === 'done' && <Icon name="checkmark-circle" size={26} color="primary" />}
              {status === 'active' && <ActivityIndicator aria-hidden color={colors.primary} />}
              {status === 'waiting' && <View style={styles.empty} />}
            </View>
            <AppText
              variant={status === 'active' ? 'strong' : 'body'}
              color={status === 'waiting' ? 'muted' : 'ink'}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  mark: { width: 28, alignItems: 'center' },
  empty: { width: 21, height: 21, borderRadius: 11, borderWidth: 2, borderColor: colors.line },
  label: { flex: 1 },
}));
