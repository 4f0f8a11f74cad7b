import { useTranslation } from 'react-i18next';
import type { HistoryImport, ImportAnswers, ImportPreview } from '@smart-meter/core/api/imports';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FigureLine } from '@/shared/components/FigureLine';
import { NoteLine } from '@/shared/components/NoteLine';
import { Page } from '@/shared/components/Page';
import { useApplyImport } from '../hooks/useImports';
import { ContentsCard } from './ContentsCard';
import { FileChart } from './FileChart';
import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';

interface Props {
  meter: Meter;
  preview: ImportPreview;
  answers: ImportAnswers;
  onApplied: (applied: HistoryImport) => void;
  /** Left out for a file that raised no question. */
  onChangeAnswers?: () => void;
  onAnotherFile: () => void;
}

export function ReviewStep({
  meter,
  preview,
  answers,
  onApplied,
  onChangeAnswers,
  onAnotherFile,
}: Props) {
  const { t } = useTranslation('imports');
  const { apply, progress } = useApplyImport(meter.id, preview.id);
  const { totals, overlap, isCoarse, columns } = preview;
  const { measuredDays, importedDays } = overlap;
  const lacksGrid = totals.importWh === null;
  const notes = [
    measuredDays > 0 && t('review.measured', { count: measuredDays }),
    importedDays > 0 && t('review.imported', { count: importedDays }),
    measuredDays + importedDays === 0 && t('review.noOverlap'),
    isCoarse && t('review.coarse'),
    lacksGrid && t('review.noGrid'),
    !lacksGrid && totals.solarWh === null && hasSolar(meter.kind) && t('review.noSolar'),
  ];

  const footer = apply.isPending ? (
    <ImportProgress label={t('review.applying')} fraction={progress} />
  ) : (
    <>
      <ImportFailure error={apply.error} />
      <Button
        label={t('review.apply')}
        onPress={() => apply.mutate(answers, { onSuccess: onApplied })}
      />
    </>
  );
  return (
    <Page title={t('title')} subtitle={preview.name ?? undefined} footer={footer}>
      <ContentsCard file={preview}>
        <FileChart preview={preview} />
        {notes.map(
          (note) => note && <NoteLine key={note} icon="information-circle-outline" text={note} />,
        )}
      </ContentsCard>
      <Card title={t('review.columns')}>
        {columns.map(({ name, role }, index) => (
          <FigureLine
            key={index}
            label={name}
            color={role === 'ignore' ? 'muted' : 'ink'}
            value={role === 'ignore' ? t('review.leftOut') : t(`answers.${role}`)}
          />
        ))}
      </Card>
      {onChangeAnswers && (
        <Button
          variant="secondary"
          label={t('questions.change')}
          disabled={apply.isPending}
          onPress={onChangeAnswers}
        />
      )}
      <Button
        variant="plain"
        label={t('choose.another')}
        disabled={apply.isPending}
        onPress={onAnotherFile}
      />
    </Page>
  );
}
