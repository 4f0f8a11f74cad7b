import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInActions } from '@/features/auth/components/SignInActions';
import { Welcome } from '@/features/auth/components/Welcome';
import { column, space } from '@/lib/theme';

export function SignInPage() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView
        contentContainerStyle={[styles.content, styles.grow]}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
      >
        <Welcome />
      </ScrollView>
      <View style={styles.content}>
        <SignInActions />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...column, maxWidth: 480, paddingHorizontal: space.xxl, paddingVertical: space.lg },
  grow: { flexGrow: 1 },
});
