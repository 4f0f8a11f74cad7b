import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ALERT_KINDS, THRESHOLD_USE, type AlertRule } from '@smart-meter/core/api/alerts';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { toTypedText } from '@smart-meter/core/money/typed-number';
import { phoneLocale } from '@/lib/locale';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { Sheet } from '@/shared/components/Sheet';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useSaveRule } from '../hooks/useAlertRules';
import { ruleFormSchema } from '../schemas/rule.schema';
import { DeleteRuleRow } from './DeleteRuleRow';
import { KindChoice } from './KindChoice';
import { MeterField } from './MeterField';

interface Props {
  /** Absent for a new rule. */
  rule?: AlertRule;
  meters: readonly Meter[];
  onClose: () => void;
}

export function RuleSheet({ rule, meters, onClose }: Props) {
  const { t } = useTranslation(['alerts', 'common']);
  const save = useSaveRule(rule?.id);
  const notifications = useNotificationPermission();
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(ruleFormSchema),
    defaultValues: {
      meterId: rule?.meterId ?? meters[0]?.id ?? '',
      kind: rule?.kind ?? 'meter_offline',
      threshold: toTypedText(String(rule?.thresholdW ?? ''), phoneLocale()),
    },
  });
  const [meterId, kind, threshold] = useWatch({ control, name: ['meterId', 'kind', 'threshold'] });
  const thresholdUse = THRESHOLD_USE[kind];

  const kindsFor = (id: string) => {
    const solar = meters.some((meter) => meter.id === id && hasSolar(meter.kind));
    return ALERT_KINDS.filter((offered) => solar || offered !== 'solar_below_expected');
  };
  const chooseMeter = (id: string) => {
    setValue('meterId', id, { shouldDirty: true });
    if (!kindsFor(id).includes(kind)) setValue('kind', 'meter_offline', { shouldDirty: true });
  };
  // Only what was edited is sent, so that another phone's change of the rest stays.
  const { dirtyFields } = formState;
  const submit = handleSubmit((draft) =>
    save.mutate(
      { draft, edited: dirtyFields },
      {
        onSuccess: () => {
          onClose();
          if (!rule) void notifications.ask();
        },
      },
    ),
  );

  return (
    <Sheet
      visible
      title={t(rule ? 'form.editTitle' : 'form.addTitle')}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <MeterField meters={meters} value={meterId} onChange={chooseMeter} />
      <KindChoice
        kinds={kindsFor(meterId)}
        value={kind}
        onChange={(chosen) => {
          setValue('kind', chosen, { shouldDirty: true });
          clearErrors();
        }}
      />
      {thresholdUse !== 'none' && (
        <FormTextField
          control={control}
          name="threshold"
          label={t('form.threshold')}
          suffix={/[a-z]/i.test(threshold) ? undefined : t('form.watts')}
          hint={t(`form.hint.${thresholdUse}`)}
          inputMode="decimal"
          onSubmitEditing={() => submit()}
        />
      )}
      <FailureBanner error={save.error} />
      <Button label={t('common:save')} loading={save.isPending} onPress={submit} />
      <AppText variant="caption" color="muted" center>
        {t('form.silence')}
      </AppText>
      {rule && <DeleteRuleRow ruleId={rule.id} onDeleted={onClose} />}
    </Sheet>
  );
}
