import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ZoneQuestion } from '@/features/meters/components/ZoneQuestion';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { FlowCard } from './flow/FlowCard';
import { TodayCard } from './today/TodayCard';

/** One meter's flow and day, above the cards of someone who has few. */
export function HomeGlance({ meter, meterCount }: { meter: Meter; meterCount: number }) {
  const { t } = useTranslation('dashboard');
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
      <AppText variant="heading" heading={2}>
        {t('home.meters', { count: meterCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ glance: { gap: space.lg, marginBottom: space.md } });
