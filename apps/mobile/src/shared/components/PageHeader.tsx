import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?: () => void;
  /** A tab's page: a large title, no way back, and room for the tab bar. */
  tab?: boolean;
}

export function PageHeader({ title, subtitle, action, onBack, tab }: PageHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!tab && (
        <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? navigation.goBack} />
      )}
      <View style={styles.titles}>
        <AppText variant={tab ? 'title' : 'heading'} heading={1} center={!tab} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="muted" center={!tab} numberOfLines={tab ? 2 : 1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {/* Empty, it balances the back button. */}
      {(!tab || !!action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
  action: { minWidth: TAP_SIZE, flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
