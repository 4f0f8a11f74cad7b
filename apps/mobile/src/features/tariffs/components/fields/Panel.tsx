import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles, type ColorName } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Swatch } from '@/shared/components/charts/Swatch';
import { IconButton } from '@/shared/components/IconButton';

interface Props {
  title: string;
  /** The colour that stands for it in a picture. */
  mark?: ColorName;
  onRemove: () => void;
  children: ReactNode;
}

/** One of a list that the user adds to: a window, a demand charge or a tax. */
export function Panel({ title, mark, onRemove, children }: Props) {
  const { t } = useTranslation('tariffs');
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.panel}>
      <View style={styles.header}>
        {mark && <Swatch color={mark} />}
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          bare
          icon="trash-outline"
          label={t('remove', { what: title })}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control + space.xs,
    borderWidth: 1,
    borderColor: colors.line,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
    marginRight: -space.sm,
  },
  title: { flex: 1 },
}));
