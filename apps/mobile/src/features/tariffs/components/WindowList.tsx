import type { TariffWindow } from '@smart-meter/core/api/tariffs';
import { MAX_WINDOWS } from '@smart-meter/core/tariff/windows';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Explanation } from '@/shared/components/Explanation';
import { space, type ColorName } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Swatch } from '@/shared/components/charts/Swatch';
import { ListRow } from '@/shared/components/ListRow';
import { pricePairText } from '../history';
import type { TariffForm } from '../hooks/useTariffForm';
import { entryOf, decimalOf } from '@/lib/numberEntry';
import { daysText, WEEKDAYS, windowTimesText } from '../week';
import { DayPicture, priceColor } from './DayPicture';
import { WindowSheet } from './WindowSheet';

export function WindowList({ control }: { control: TariffForm['control'] }) {
  const { t } = useTranslation('tariffs');
  const { field } = useController({ control, name: 'windows' });
  const [currency, importEntry, exportEntry] = useWatch({
    control,
    name: ['currency', 'importPrice', 'exportPrice'],
  });
  /** A position past the last window is a new one. */
  const [editing, setEditing] = useState<number | null>(null);

  const windows = field.value;
  const importPrice = decimalOf(importEntry, 'price', currency);
  const exportPrice = decimalOf(exportEntry, 'price', currency);
  const edited = editing === null ? undefined : windows[editing];
  const others = windows.filter((window) => window !== edited);
  const finish = (next: TariffWindow[]) => {
    field.onChange(next);
    setEditing(null);
  };

  return (
    <>
      <AppText variant="strong" heading={3}>
        {t('more.timeOfUse')}
      </AppText>
      {windows.length === 0 && <Explanation>{t('more.timeOfUseHint')}</Explanation>}
      {windows.length > 0 && <DayPicture windows={windows} basePrice={importPrice ?? '0'} />}
      {windows.map((window, index) => (
        <BandRow
          key={index}
          color={priceColor(window.importPrice, importPrice ?? '0')}
          title={`${daysText(window.days)} · ${windowTimesText(window)}`}
          subtitle={pricePairText(window, currency)}
          onPress={() => setEditing(index)}
        />
      ))}
      {windows.length > 0 && importPrice && exportPrice && (
        <BandRow
          color="line"
          title={t('more.otherTimes')}
          subtitle={pricePairText({ importPrice, exportPrice }, currency)}
        />
      )}
      {windows.length < MAX_WINDOWS && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('window.add')}
          onPress={() => setEditing(windows.length)}
        />
      )}
      {editing !== null && (
        <WindowSheet
          draft={{
            ...(edited ?? { days: WEEKDAYS, from: '17:00', to: '21:00' }),
            importPrice: entryOf(edited?.importPrice, currency),
            exportPrice: entryOf(edited?.exportPrice ?? exportPrice, currency),
          }}
          currency={currency}
          others={others}
          onKeep={(window) =>
            finish([...others.slice(0, editing), window, ...others.slice(editing)])
          }
          onRemove={edited && (() => finish(others))}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

function BandRow({
  color,
  ...row
}: {
  color: ColorName;
  title: string;
  subtitle: string;
  onPress?: () => void;
}) {
  return (
    <View style={styles.band}>
      <Swatch color={color} />
      <View style={styles.row}>
        <ListRow {...row} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  row: { flex: 1 },
});
