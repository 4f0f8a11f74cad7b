import { Fragment, useState, type ComponentType } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { BelowTheFold } from '@/shared/components/BelowTheFold';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import type { IconName } from '@/shared/components/Icon';
import { answerText, isAsked } from '../../form/answers';
import { canExport, type TariffDraft } from '../../form/draft';
import { QUESTIONS, questionsWith, type Question } from '../../form/questions';
import { useMeterToday } from '../../hooks/useMeterToday';
import type { TariffForm } from '../../hooks/useTariffForm';
import { CycleAnswer } from './CycleAnswer';
import { DemandAnswer } from './DemandAnswer';
import { ExportAnswer } from './ExportAnswer';
import { FixedAnswer } from './FixedAnswer';
import { MarketAnswer } from './MarketAnswer';
import type { AnswerProps } from './props';
import { QuestionRow } from './QuestionRow';
import { StartingPoints } from './StartingPoints';
import { TaxesAnswer } from './TaxesAnswer';
import { TiersAnswer } from './TiersAnswer';
import { WindowsAnswer } from './WindowsAnswer';

const ANSWERS: Record<Question, [IconName, ComponentType<AnswerProps>]> = {
  tiers: ['stats-chart-outline', TiersAnswer],
  windows: ['time-outline', WindowsAnswer],
  market: ['pulse-outline', MarketAnswer],
  export: ['swap-horizontal-outline', ExportAnswer],
  fixed: ['receipt-outline', FixedAnswer],
  demand: ['speedometer-outline', DemandAnswer],
  taxes: ['business-outline', TaxesAnswer],
  cycle: ['calendar-outline', CycleAnswer],
};

interface Props {
  meter: Meter;
  form: Pick<TariffForm, 'control' | 'change'>;
  currencyLocked?: boolean;
}

/** Everything beyond two prices, asked in a bill's words. */
export function QuestionsCard({ meter, form: { control, change }, currencyLocked }: Props) {
  const { t } = useTranslation('tariffs');
  const draft = useWatch({ control }) as TariffDraft;
  const { errors } = useFormState({ control });
  const today = useMeterToday(meter.id);
  const [open, setOpen] = useState<Question[]>([]);
  // Whenever a plan is put in whole, its lists start afresh.
  const [plans, setPlans] = useState(0);

  // An error is never left folded away.
  const hidden = questionsWith(errors).filter((question) => !open.includes(question));
  if (hidden.length > 0) setOpen([...open, ...hidden]);

  const exports = canExport(meter);
  const asked = QUESTIONS.filter(
    (question) => open.includes(question) || isAsked(question, draft, exports),
  );
  const toggle = (question: Question) =>
    setOpen(
      open.includes(question) ? open.filter((each) => each !== question) : [...open, question],
    );

  return (
    <Card title={t('questions.title')}>
      <StartingPoints
        draft={draft}
        today={today}
        currencyLocked={currencyLocked}
        onStart={(start, opens) => {
          change(() => start);
          setOpen(opens.filter((question) => isAsked(question, start, exports)));
          setPlans(plans + 1);
        }}
      />
      <BelowTheFold>
        {asked.map((question) => {
          const [icon, Answer] = ANSWERS[question];
          return (
            <Fragment key={`${question} ${plans}`}>
              <Divider />
              <QuestionRow
                question={question}
                icon={icon}
                answer={answerText(draft, question)}
                refusal={errors.refused?.[question]?.message}
                open={open.includes(question)}
                onToggle={() => toggle(question)}
              >
                <Answer control={control} meter={meter} currency={draft.currency} today={today} />
              </QuestionRow>
            </Fragment>
          );
        })}
      </BelowTheFold>
    </Card>
  );
}
