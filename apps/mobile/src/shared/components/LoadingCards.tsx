import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function LoadingCards({ count = 3, height = 96 }: { count?: number; height?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ minHeight: height }}>
          <Skeleton height={18} width="45%" />
          <Skeleton height={Math.max(14, height - 62)} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.lg } });
