import { useTranslation } from 'react-i18next';
import { ImportSteps } from '@/features/imports/components/ImportSteps';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { pendingPage } from '@/shared/components/pendingPage';

export function ImportPage({ route }: PageProps<'Import'>) {
  const { t } = useTranslation('imports');
  const query = useMeter(route.params.meterId);
  if (!query.data) return pendingPage({ title: t('title') }, [query]);
  return <ImportSteps meter={query.data} />;
}
