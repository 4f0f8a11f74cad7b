import type { MeterPatch } from '@smart-meter/core/api/meters';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { space } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Sheet } from '@/shared/components/Sheet';

interface Props<Draft extends FieldValues, Patch> {
  meterId: string;
  title: string;
  form: UseFormReturn<Draft, unknown, Patch>;
  /** The patch that takes the figures away again; missing while there are none. */
  clearing?: MeterPatch;
  onClose: () => void;
  children: ReactNode;
}

/** A short form for figures that only the owner knows, which are kept on the meter. */
export function AssumptionSheet<Draft extends FieldValues, Patch extends MeterPatch>(
  props: Props<Draft, Patch>,
) {
  const { meterId, title, form, clearing, onClose, children } = props;
  const { t } = useTranslation(['insights', 'common']);
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const update = useUpdateMeter(meterId);
  const save = (patch: MeterPatch) => update.mutate(patch, { onSuccess: onClose });
  // A field that was not edited is not sent, so that another phone's change of it stays.
  const isUntouched = (field: string) => field in form.getValues() && !(field in dirtyFields);
  const saveEdits = (patch: Patch) =>
    save(Object.fromEntries(Object.entries(patch).filter(([field]) => !isUntouched(field))));
  return (
    <Sheet visible title={title} dirty={isDirty} onClose={onClose}>
      {children}
      <FailureBanner error={update.error} />
      <View style={styles.buttons}>
        <Button
          label={t('common:save')}
          loading={update.isPending}
          onPress={form.handleSubmit(saveEdits)}
        />
        {clearing && (
          <Button
            variant="danger"
            label={t('clear')}
            disabled={update.isPending}
            onPress={() => save(clearing)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
