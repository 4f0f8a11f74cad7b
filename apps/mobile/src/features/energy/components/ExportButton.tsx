import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';
import { ExportSheet, type ExportProps } from './ExportSheet';

/** The sheet opens on `span` and `granularity`, and the user may change both. */
export function ExportButton(props: ExportProps) {
  const { t } = useTranslation('energy');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={t('csv.title')} onPress={() => setOpen(true)} />
      {open && <ExportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
