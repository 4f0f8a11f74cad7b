import { useTranslation } from 'react-i18next';
import { may } from '@smart-meter/core/roles';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { HandoverNotices } from '@/features/sharing';
import { InviteCard } from '@/features/sharing/components/InviteCard';
import { MembersCard } from '@/features/sharing/components/MembersCard';
import { useMembers } from '@/features/sharing/hooks/useMembers';
import type { PageProps } from '@/lib/navigation';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';

export function SharingPage({ route }: PageProps<'Sharing'>) {
  const { t } = useTranslation('sharing');
  const meter = useMeter(route.params.meterId);
  const members = useMembers(route.params.meterId);
  if (!meter.data || !members.data) {
    return pendingPage({ title: t('title') }, [meter, members]);
  }
  return (
    <Page title={t('title')} subtitle={meter.data.name} onRefresh={members.refetch}>
      <HandoverNotices meterId={meter.data.id} />
      <MembersCard meter={meter.data} members={members.data} />
      {may(meter.data.role, 'manage') && <InviteCard meter={meter.data} />}
    </Page>
  );
}
