import { useState } from 'react';
import type { HistoryImport, ImportAnswers, ImportPreview } from '@smart-meter/core/api/imports';
import type { Meter } from '@smart-meter/core/api/meters';
import { AppliedStep } from './AppliedStep';
import { ChooseFileStep } from './ChooseFileStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';

interface Draft {
  preview: ImportPreview;
  /** Every question so far, so that an answer can be changed. */
  questions: ImportPreview['questions'];
  answers: ImportAnswers;
  isAsking: boolean;
  applied?: HistoryImport;
}

export function ImportSteps({ meter }: { meter: Meter }) {
  const [draft, setDraft] = useState<Draft>();
  const startAgain = () => setDraft(undefined);
  const show = (preview: ImportPreview, answers: ImportAnswers = {}) =>
    setDraft({
      preview,
      answers,
      questions: [...(draft?.questions ?? []), ...preview.questions],
      isAsking: preview.questions.length > 0,
    });

  if (!draft) return <ChooseFileStep meter={meter} onRead={(preview) => show(preview)} />;
  const { preview, questions, answers, isAsking, applied } = draft;
  if (applied) return <AppliedStep meter={meter} file={applied} onAnotherFile={startAgain} />;
  if (isAsking) {
    return (
      <QuestionsStep
        meterId={meter.id}
        preview={preview}
        questions={questions}
        given={answers}
        onAnswered={show}
        onAnotherFile={startAgain}
      />
    );
  }
  return (
    <ReviewStep
      meter={meter}
      preview={preview}
      answers={answers}
      onApplied={(file) => setDraft({ ...draft, applied: file })}
      onChangeAnswers={
        questions.length > 0 ? () => setDraft({ ...draft, isAsking: true }) : undefined
      }
      onAnotherFile={startAgain}
    />
  );
}
