import { StyleSheet, View } from 'react-native';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { IconTile } from '@/shared/components/IconTile';
import { Touchable } from '@/shared/components/Touchable';
import { HowButton } from './HowButton';

const TILES = {
  solar: { color: 'solarText', tint: 'solarTint' },
  export: { color: 'exportText', tint: 'exportTint' },
  home: { color: 'home', tint: 'homeTint' },
} as const;

interface Props {
  icon: IconName;
  tone: keyof typeof TILES;
  label: string;
  value: string | null;
  explanation?: string;
  /** How it is worked out. */
  how?: string;
  /** Says what is missing while there is no value. */
  prompt: string;
  /** Opens the form for the figures that the value rests on. */
  edit?: { label: string; onPress: () => void };
  testID?: string;
}

/** One figure beside an icon, or what it would take to have it. */
export function Fact({ icon, tone, label, value, explanation, how, prompt, edit, testID }: Props) {
  const tile = <IconTile name={icon} {...TILES[tone]} />;
  if (value !== null) {
    return (
      <View testID={testID} style={styles.fact}>
        <View style={styles.row}>
          {tile}
          <View style={styles.texts}>
            <Figure label={label} value={value} />
          </View>
          {edit && <IconButton bare icon="create-outline" {...edit} />}
          {!!how && <HowButton subject={label} paragraphs={[how]} />}
        </View>
        {!!explanation && <Explanation>{explanation}</Explanation>}
      </View>
    );
  }
  const Row = edit ? Touchable : View;
  return (
    <Row testID={testID} style={styles.row} {...(edit && { onPress: edit.onPress })}>
      {tile}
      <View style={styles.texts}>
        <AppText variant="strong">{label}</AppText>
        <Explanation>{prompt}</Explanation>
      </View>
      {edit && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
