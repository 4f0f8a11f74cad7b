import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  passwordChangeSchema,
} from '@smart-meter/core/api/account';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { NoteLine } from '@/shared/components/NoteLine';
import { Sheet } from '@/shared/components/Sheet';
import { useWrite } from '@/shared/hooks/useWrite';
import { meService } from '../services/me.service';

const lengths = { min: PASSWORD_MIN_LENGTH, max: PASSWORD_MAX_LENGTH };

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control, handleSubmit, setFocus, formState } = form;
  const change = useWrite({
    mutationFn: meService.changePassword,
    onSuccess: onClose,
    saved: t('password.changed'),
    form,
    refusals: { wrong_password: ['currentPassword', t('password.currentWrong')] },
  });
  const submit = handleSubmit((passwords) => change.mutate(passwords));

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
      <NoteLine icon="information-circle-outline" text={t('password.voids')} />
      <FailureBanner error={change.failure} />
      <Button label={t('password.submit')} loading={change.isPending} onPress={submit} />
    </Sheet>
  );
}
