import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/queryClient';
import { space } from '@/lib/theme';
import { EmptyState } from '@/shared/components/EmptyState';

/** Offers a fresh start in place of a blank screen. React has no hook for this. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch() {
    SplashScreen.hide();
  }

  private restart = () => {
    // A cached answer may be the cause, and would be again at every start.
    queryClient.clear();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="main" style={styles.page}>
        <EmptyState
          icon="bug-outline"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('retry'), onPress: this.restart }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.xl },
});
