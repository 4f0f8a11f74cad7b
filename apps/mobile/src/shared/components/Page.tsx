import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedStyles } from '@/lib/theme';
import { usePageContentStyle } from '@/shared/hooks/usePageContentStyle';
import { useIsOffline } from '@/stores/connectionStore';
import { Banner } from './Banner';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface Props extends PageHeaderProps {
  /** False for a list that scrolls by itself; give it `usePageContentStyle`. */
  scroll?: boolean;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Page({ scroll = true, footer, onRefresh, children, ...header }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = usePageContentStyle({ tab: header.tab });
  const offline = useIsOffline();
  const [footerHeight, setFooterHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.bar}>
        <PageHeader {...header} />
        {offline && <Banner tone="warning" icon="cloud-offline" message={t('noConnection')} />}
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          // A keyboard user can scroll a page that holds no control.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          bottomOffset={(footer ? footerHeight : 0) + space.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
          }
        >
          <View style={[styles.content, content]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.bar, { paddingBottom: insets.bottom + space.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { ...column, paddingHorizontal: space.xl, paddingVertical: space.md, gap: space.sm },
  content: { ...column, gap: space.lg },
  list: { ...column, flex: 1 },
  footer: { backgroundColor: colors.page },
}));
