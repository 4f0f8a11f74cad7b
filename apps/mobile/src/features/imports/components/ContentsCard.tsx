import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryImport } from '@smart-meter/core/api/imports';
import { kWhText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Figure } from '@/shared/components/Figure';
import { datesText, QUANTITIES } from '../wording';

/** A file's dates and totals. */
export function ContentsCard({ file, children }: { file: HistoryImport; children?: ReactNode }) {
  const { t } = useTranslation('imports');
  return (
    <Card title={datesText(file)}>
      <Columns minWidth={92}>
        {QUANTITIES.map(({ key, name }) => (
          <Figure
            key={key}
            testID={`file-${name}`}
            size="heading"
            mark={name}
            label={t(`answers.${name}`)}
            value={kWhText(file.totals[key])}
            explanation={file.totals[key] === null ? t('review.notInFile') : undefined}
          />
        ))}
      </Columns>
      {children}
    </Card>
  );
}
