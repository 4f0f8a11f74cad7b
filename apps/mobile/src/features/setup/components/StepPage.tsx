import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { Page } from '@/shared/components/Page';
import { StepHeading } from '@/shared/components/StepHeading';
import { useWizard } from '../hooks/useWizard';

const STEP_COUNT = 7;

interface Props {
  number: number;
  title: string;
  message?: string;
  /** Something has been typed, so leaving asks first. */
  dirty?: boolean;
  /** The meter has its credentials, so leaving asks first and says that it goes on. */
  isJoining?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every step. The system's back button and gesture go back one step, as ours does. */
export function StepPage({ number, title, message, dirty, isJoining, footer, children }: Props) {
  const { t } = useTranslation(['setup', 'common']);
  const wizard = useWizard();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<{ go: () => void }>();

  const leave = (go: () => void, asks = dirty || isJoining) => (asks ? setLeaving({ go }) : go());
  const back = () => leave(() => wizard.act({ type: 'back' }), !!dirty);
  const question = isJoining ? 'leaveJoining' : 'common:discard';
  const cancel = () => leave(() => wizard.act({ type: 'cancel' }));
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') back();
    else leave(() => navigation.dispatch(action));
  });

  return (
    <Page
      title={t(wizard.isNewWifi ? 'rerunTitle' : 'title')}
      onBack={back}
      action={<IconButton icon="close" label={t('common:cancel')} onPress={cancel} />}
      footer={footer}
    >
      <StepHeading number={number} count={STEP_COUNT} title={title} message={message} />
      {children}
      <ConfirmSheet
        danger={!isJoining}
        visible={!!leaving}
        title={t(`${question}.title`)}
        message={t(`${question}.message`)}
        confirmLabel={t(`${question}.confirm`)}
        cancelLabel={t(`${question}.keep`)}
        onConfirm={() => leaving?.go()}
        onClose={() => setLeaving(undefined)}
      />
    </Page>
  );
}
