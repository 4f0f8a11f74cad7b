import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Explanation } from '@/shared/components/Explanation';

/** A control under its name, with what it is for. */
export function Setting({
  title,
  about,
  children,
}: {
  title: string;
  about?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.setting}>
      <View>
        <AppText variant="strong">{title}</AppText>
        {!!about && <Explanation>{about}</Explanation>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: space.sm, marginBottom: space.xs } });
