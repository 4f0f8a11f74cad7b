import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailChangeSchema } from '@smart-meter/core/api/account';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { Sheet } from '@/shared/components/Sheet';
import { useWrite } from '@/shared/hooks/useWrite';
import { useRememberMe } from '../hooks/useMe';
import { meService } from '../services/me.service';

export function EmailSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(emailChangeSchema),
    defaultValues: { email: '', password: '' },
  });
  const { control, handleSubmit, setFocus, formState } = form;
  const change = useWrite({
    mutationFn: meService.changeEmail,
    onSuccess: useRememberMe(),
    form,
    refusals: {
      wrong_password: ['password', t('password.currentWrong')],
      email_taken: ['email', t('mail.taken')],
    },
  });
  const submit = handleSubmit((values) => change.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet visible title={t('mail.change')} dirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="email"
        label={t('mail.next')}
        hint={t('mail.nextHint')}
        invalidText={t('mail.nextInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        secret
        control={control}
        name="password"
        label={t('password.current')}
        invalidText={t('password.currentMissing')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FailureBanner error={change.failure} />
      <Button label={t('mail.send')} loading={change.isPending} onPress={submit} />
    </Sheet>
  );
}
