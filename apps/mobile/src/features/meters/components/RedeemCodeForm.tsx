import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meter } from '@smart-meter/core/api/meters';
import { CODE_LENGTH, redeemSchema } from '@smart-meter/core/api/sharing';
import { space } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { useWrite } from '@/shared/hooks/useWrite';
import { showToast } from '@/stores/toastStore';
import { rememberMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

const REFUSALS = ['invalid_code', 'other_meter', 'already_yours', 'too_many_members'] as const;

interface Props {
  /** Accepts only a transfer code for this meter. */
  serial?: string;
  onRedeemed: (meter: Meter) => void;
  onTyped?: (code: string) => void;
}

export function RedeemCodeForm({ serial, onRedeemed, onTyped }: Props) {
  const { t } = useTranslation('meters');
  const form = useForm({ resolver: zodResolver(redeemSchema), defaultValues: { code: '' } });
  const redeem = useWrite({
    mutationFn: metersService.redeem,
    onSuccess(meter) {
      rememberMeter(meter);
      showToast(t(`redeem.done.${meter.role}`, { name: meter.name }));
    },
    form,
    refusals: Object.fromEntries(
      REFUSALS.map((code) => [code, ['code', t(`redeem.refused.${code}`)] as const]),
    ),
  });
  const submit = form.handleSubmit(({ code }) =>
    redeem.mutate({ code, serial }, { onSuccess: (meter) => onRedeemed(meter) }),
  );
  const kind = serial ? 'transferCode' : 'anyCode';

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="code"
        label={t(`redeem.${kind}.label`)}
        invalidText={t('redeem.malformed', { length: CODE_LENGTH })}
        onChangeText={onTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FailureBanner error={redeem.failure} />
      <Button label={t(`redeem.${kind}.submit`)} loading={redeem.isPending} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
