import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZoneQuestion } from '@/features/meters/components/ZoneQuestion';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { FlowCard } from './flow/FlowCard';
import { TodayCard } from './today/TodayCard';

interface Props {
  meter: Meter;
  /** These head the cards that follow. */
  listTitle: string;
  listAction: ReactNode;
}

/** One meter's flow and day, above the cards of someone who has few. */
export function HomeGlance({ meter, listTitle, listAction }: Props) {
  const navigation = useNavigation();
  // A link or a notification can open another screen on top of this one, unseen.
  const isFocused = useIsFocused();
  const [wasSeen, setWasSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setWasSeen(true);
  if (!wasSeen) return null;
  return (
    <View testID="home-glance" style={styles.glance}>
      <ZoneQuestion meter={meter} />
      {/* A shortcut for fingers. Screen readers and keyboards have the meter's card below. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => navigation.navigate('Dashboard', { meterId: meter.id })}
      >
        <FlowCard meter={meter} />
      </Touchable>
      <TodayCard meter={meter} />
      <View style={styles.listHead}>
        <AppText variant="heading" heading={2}>
          {listTitle}
        </AppText>
        {listAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glance: { gap: space.lg, marginBottom: space.xs },
  listHead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.sm,
  },
});
