import { space } from '@/lib/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  label: string;
  initial: string;
  schema: z.ZodType<string, string>;
  invalidText: string;
  multiline?: boolean;
  save: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one text. Mount it to open it. */
export function TextEditSheet({
  title,
  label,
  initial,
  schema,
  invalidText,
  multiline,
  save,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initial },
  });
  const submit = handleSubmit(({ text }) => save(text).then(onClose, setFailure));
  return (
    <Sheet visible title={title} dirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={label}
        invalidText={invalidText}
        {...(multiline
          ? { multiline, textAlignVertical: 'top', style: styles.lines }
          : { enterKeyHint: 'done', onSubmitEditing: () => submit() })}
      />
      <FailureBanner error={failure} />
      <Button label={t('save')} loading={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 120, paddingVertical: space.md } });
