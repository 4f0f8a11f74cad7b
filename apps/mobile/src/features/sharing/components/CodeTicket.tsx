import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import type { Meter } from '@smart-meter/core/api/meters';
import type { IssuedCode } from '@smart-meter/core/api/sharing';
import { formatMoment } from '@/lib/locale';
import { radius, space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';

interface Props {
  kind: 'invite' | 'transfer';
  meter: Meter;
  issued: IssuedCode;
}

export function CodeTicket({ kind, meter, issued }: Props) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const [outcome, setOutcome] = useState<'copied' | 'shareFailed' | null>(null);
  const code = `${issued.code.slice(0, 4)}-${issued.code.slice(4)}`;
  const moment = formatMoment(issued.expiresAt);
  const message = t(`${kind}.shared`, { code, moment, name: meter.name, serial: meter.serial });

  const copy = async () => setOutcome((await Clipboard.setStringAsync(code)) ? 'copied' : null);
  const share = () =>
    Share.share({ message }).catch((error: Error) => {
      // A browser reports a share sheet that the user closed as an error.
      if (error.name !== 'AbortError') setOutcome('shareFailed');
    });

  return (
    <>
      <View style={styles.ticket}>
        <AppText variant="label" color="muted" center>
          {meter.name === meter.serial ? meter.serial : `${meter.name} · ${meter.serial}`}
        </AppText>
        <AppText selectable testID={`${kind}-code`} variant="display" center style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" color="muted" center>
          {t('code.expiry', { moment })}
        </AppText>
      </View>
      <AppText color="muted">{t('code.howTo')}</AppText>
      {outcome === 'shareFailed' && <Banner tone="warning" message={t('code.shareFailed')} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={outcome === 'copied' ? 'checkmark' : 'copy-outline'}
          label={t(outcome === 'copied' ? 'code.copied' : 'code.copy')}
          onPress={copy}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label={t('code.share')}
          onPress={share}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  code: { letterSpacing: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
}));
