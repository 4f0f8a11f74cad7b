import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportAnswers, ImportPreview } from '@smart-meter/core/api/imports';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { Page } from '@/shared/components/Page';
import { useAnsweredPreview } from '../hooks/useImports';
import { choicesOf } from '../wording';
import { ImportFailure } from './ImportFailure';
import { SampleRows } from './SampleRows';

interface Props {
  meterId: string;
  preview: ImportPreview;
  /** Every question so far, answered or not. */
  questions: ImportPreview['questions'];
  given: ImportAnswers;
  onAnswered: (preview: ImportPreview, answers: ImportAnswers) => void;
  onAnotherFile: () => void;
}

export function QuestionsStep({
  meterId,
  preview,
  questions,
  given,
  onAnswered,
  onAnotherFile,
}: Props) {
  const { t } = useTranslation('imports');
  const [answers, setAnswers] = useState(given);
  const reread = useAnsweredPreview(meterId, preview.id);
  const footer = (
    <>
      <ImportFailure error={reread.error} />
      <Button
        label={t('questions.continue')}
        disabled={questions.some(({ id }) => !answers[id])}
        loading={reread.isPending}
        onPress={() => reread.mutate(answers, { onSuccess: (next) => onAnswered(next, answers) })}
      />
    </>
  );
  return (
    <Page title={t('title')} subtitle={preview.name ?? undefined} footer={footer}>
      <DiscardGuard when={Object.keys(answers).length > 0} />
      <Banner tone="info" message={t('questions.title')} />
      <SampleRows rows={preview.sample} />
      {questions.map((question) => {
        const { id, kind, subject } = question;
        const title = t(`questions.${kind}`, { subject });
        return (
          <Card key={id} title={title}>
            <ChoiceGroup
              label={title}
              options={choicesOf(question)}
              value={answers[id]}
              onChange={(value) => setAnswers({ ...answers, [id]: value })}
            />
          </Card>
        );
      })}
      <Button variant="plain" label={t('choose.another')} onPress={onAnotherFile} />
    </Page>
  );
}
