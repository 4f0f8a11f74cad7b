import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';

export function Note({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color="muted" />
      <AppText variant="caption" color="muted" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  text: { flex: 1 },
});
