import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { Page } from '@/shared/components/Page';
import { useWizard } from '../hooks/useWizard';
import { StepProgress, type StepNumber } from './StepProgress';

/** Any larger, and "Connecting" breaks in two on a small phone. */
const TITLE_SCALE = 1.5;

interface Props {
  number: StepNumber;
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
  // Steps change by themselves, with no navigation for a screen reader to notice.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Page
      title={t(wizard.isNewWifi ? 'rerunTitle' : 'title')}
      onBack={back}
      action={<IconButton icon="close" label={t('common:cancel')} onPress={cancel} />}
      footer={footer}
    >
      <View style={styles.heading}>
        <StepProgress number={number} />
        <AppText variant="title" heading={2} maxFontSizeMultiplier={TITLE_SCALE}>
          {title}
        </AppText>
        {!!message && <AppText color="muted">{message}</AppText>}
      </View>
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

const styles = StyleSheet.create({ heading: { gap: space.xs, marginBottom: space.xs } });
