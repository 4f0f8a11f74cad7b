import { zodResolver } from '@hookform/resolvers/zod';
import { nameOfSsid } from '@smart-meter/provisioning/wifi';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import { NoteLine } from '@/shared/components/NoteLine';
import { useWizard } from '../../hooks/useWizard';
import { lacks5GHz, type StateOf } from '../../machine/state';
import { wifiFormSchema } from '../../schemas/wifi.schema';
import { NetworkCard } from '../NetworkCard';
import { StepPage } from '../StepPage';

/** No keyboard corrects it, and no password manager keeps it. */
const verbatim = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
} as const;

export function PasswordStep({ claimed, choice, rejection }: StateOf<'password'>) {
  const { t } = useTranslation('setup');
  const wizard = useWizard();
  const isTyped = choice === 'other';
  const isOpen = !isTyped && choice.security === 'open';
  const [defaultValues] = useState(() => {
    const { ssid = '', password = '' } = wizard.submitted() ?? {};
    return { name: nameOfSsid(ssid), password };
  });
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(wifiFormSchema(choice)),
    defaultValues,
  });
  const typed = useWatch({ control });
  const submit = handleSubmit((credentials) => wizard.submit(credentials));

  useEffect(() => {
    if (rejection === 'auth_failed') setError('password', { message: t('password.wrong') });
  }, [rejection, setError, t]);

  const form = isTyped ? 'other' : isOpen ? 'open' : 'locked';
  // The field and its error then come first, so that a small screen shows them without scrolling.
  const isWrong = rejection === 'auth_failed' && !isOpen;
  const network = !isTyped && <NetworkCard network={choice} />;
  return (
    <StepPage
      number={5}
      title={t(isWrong ? 'password.againTitle' : `password.${form}.title`)}
      message={isWrong ? undefined : t(`password.${form}.message`)}
      dirty={typed.name !== defaultValues.name || typed.password !== defaultValues.password}
      footer={<Button label={t('password.connect')} onPress={submit} />}
    >
      {rejection === 'not_found' && (
        <Banner
          tone="danger"
          title={t('password.notFound', { name: defaultValues.name })}
          message={`${t('password.notFoundHint')} ${lacks5GHz(claimed) ? t('networks.band') : ''}`}
        />
      )}
      {rejection === 'auth_failed' && isOpen && (
        <Banner tone="danger" message={t('password.turnedAway')} />
      )}
      {!isWrong && network}
      {!isOpen && (
        <>
          <Card>
            {isTyped && (
              <FormTextField
                {...verbatim}
                control={control}
                name="name"
                label={t('password.name')}
                autoFocus={!rejection}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
              />
            )}
            <FormTextField
              {...verbatim}
              secret
              control={control}
              name="password"
              label={t('password.label')}
              hint={isTyped ? t('password.optional') : undefined}
              autoFocus={!isTyped}
              enterKeyHint="go"
              onSubmitEditing={() => submit()}
            />
          </Card>
          {isWrong && network}
          {isWrong && (
            <NoteLine icon="information-circle-outline" text={t('password.locked.message')} />
          )}
          <NoteLine icon="shield-checkmark-outline" text={t('password.privacy')} />
        </>
      )}
    </StepPage>
  );
}
