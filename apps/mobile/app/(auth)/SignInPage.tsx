import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInActions } from '@/features/auth/components/SignInActions';
import { Welcome } from '@/features/auth/components/Welcome';
import { column, space } from '@/lib/theme';

export function SignInPage() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Welcome />
        <SignInActions />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...column, maxWidth: 480, flexGrow: 1, padding: space.xxl, gap: space.xxl },
});
