import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meter } from '@smart-meter/core/api/meters';
import { CODE_LENGTH, redeemSchema } from '@smart-meter/core/api/sharing';
import { hasCode } from '@/lib/failure';
import { space } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { useRedeemCode } from '../hooks/useRedeemCode';

const REFUSALS = ['invalid_code', 'other_meter', 'already_yours'] as const;
const refusalOf = (error: unknown) => REFUSALS.find((code) => hasCode(error, code));

interface Props {
  /** Accepts only a code for this meter. */
  serial?: string;
  onRedeemed: (meter: Meter) => void;
  onTyped?: (code: string) => void;
}

export function RedeemCodeForm({ serial, onRedeemed, onTyped }: Props) {
  const { t } = useTranslation('meters');
  const redeem = useRedeemCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(redeemSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    redeem.mutate(
      { code, serial },
      {
        onSuccess: (meter) => onRedeemed(meter),
        onError: (error) => {
          const refusal = refusalOf(error);
          if (refusal)
            setError('code', { type: 'server', message: t(`redeem.refused.${refusal}`) });
        },
      },
    ),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="code"
        label={t('redeem.label')}
        invalidText={t('redeem.malformed', { length: CODE_LENGTH })}
        onChangeText={onTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {!refusalOf(redeem.error) && <FailureBanner error={redeem.error} />}
      <Button label={t('redeem.submit')} loading={redeem.isPending} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
