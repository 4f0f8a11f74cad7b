import { zodResolver } from '@hookform/resolvers/zod';
import { KEY_NAME_MAX_LENGTH, newKeySchema } from '@smart-meter/core/api/keys';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { Sheet } from '@/shared/components/Sheet';
import { useMakeKey } from '../hooks/useKeys';

function IssuedKey({ secret, onDone }: { secret: string; onDone: () => void }) {
  const { t } = useTranslation('keys');
  const [isCopied, setCopied] = useState(false);
  return (
    <>
      <AppText selectable testID="issued-key" variant="strong">
        {secret}
      </AppText>
      <AppText color="muted">{t('once')}</AppText>
      <Button
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'copied' : 'copy')}
        onPress={async () => setCopied(await Clipboard.setStringAsync(secret))}
      />
      <Button variant="secondary" label={t('done')} onPress={onDone} />
    </>
  );
}

/** Mount it to open it. The key is held only while it is mounted. */
export function NewKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('keys');
  const make = useMakeKey();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newKeySchema),
    defaultValues: { name: '' },
  });
  const submit = handleSubmit((key) => make.mutate(key));
  const issued = make.data;
  return (
    <Sheet
      visible
      title={t(issued ? 'made' : 'make')}
      dirty={formState.isDirty && !issued}
      onClose={onClose}
    >
      {issued ? (
        <IssuedKey secret={issued.key} onDone={onClose} />
      ) : (
        <>
          <FormTextField
            autoFocus
            control={control}
            name="name"
            label={t('name')}
            hint={t('nameHint')}
            invalidText={t('nameInvalid', { max: KEY_NAME_MAX_LENGTH })}
            enterKeyHint="done"
            onSubmitEditing={() => submit()}
          />
          <FailureBanner error={make.failure} />
          <Button label={t('submit')} loading={make.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
