import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  passwordChangeSchema,
} from '@smart-meter/core/api/account';
import { hasCode } from '@/lib/failure';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { Sheet } from '@/shared/components/Sheet';
import { usePasswordChange } from '../hooks/usePasswordChange';

const lengths = { min: PASSWORD_MIN_LENGTH, max: PASSWORD_MAX_LENGTH };

export function PasswordSheet({
  onChanged,
  onClose,
}: {
  onChanged: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('account');
  const change = usePasswordChange();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = handleSubmit((passwords) =>
    change.mutate(passwords, {
      onSuccess: onChanged,
      onError: (error) => {
        if (!hasCode(error, 'wrong_password')) return;
        setError('currentPassword', { type: 'server', message: t('password.currentWrong') });
      },
    }),
  );

  return (
    <Sheet visible title={t('password.title')} dirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        secret
        control={control}
        name="currentPassword"
        label={t('password.current')}
        invalidText={t('password.currentMissing')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        secret
        control={control}
        name="newPassword"
        label={t('password.next')}
        hint={t('password.nextHint', lengths)}
        invalidText={t('password.nextInvalid', lengths)}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {!hasCode(change.error, 'wrong_password') && <FailureBanner error={change.error} />}
      <Button label={t('password.submit')} loading={change.isPending} onPress={submit} />
    </Sheet>
  );
}
