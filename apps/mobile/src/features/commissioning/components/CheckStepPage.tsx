import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';
import { Page } from '@/shared/components/Page';
import { StepHeading } from '@/shared/components/StepHeading';
import { useRoom } from '@/shared/hooks/useRoom';

/** What the flow hands to each of its steps. */
export interface StepProps {
  meter: Meter;
  place: { number: number; count: number; onBack: () => void };
  onNext: () => void;
}

interface Props extends Omit<StepProps, 'onNext'> {
  title: string;
  message?: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function CheckStepPage({
  meter,
  place: { onBack, ...place },
  footer,
  children,
  ...heading
}: Props) {
  const { t } = useTranslation(['commissioning', 'common']);
  const navigation = useNavigation();
  const { isStacked } = useRoom();
  return (
    <Page
      title={t(isStacked ? 'shortTitle' : 'title')}
      subtitle={isStacked ? undefined : meter.name}
      onBack={onBack}
      action={
        <IconButton icon="close" label={t('common:close')} onPress={() => navigation.goBack()} />
      }
      footer={footer}
    >
      <StepHeading {...place} {...heading} />
      {children}
    </Page>
  );
}
