import { KeysCard } from '@/features/keys/components/KeysCard';
import { useTranslation } from 'react-i18next';
import { AccessCard } from '@/features/account/components/AccessCard';
import { CloseAccountCard } from '@/features/account/components/CloseAccountCard';
import { MailCard } from '@/features/account/components/MailCard';
import { ProfileCard } from '@/features/account/components/ProfileCard';
import { useMe } from '@/features/account/hooks/useMe';
import { AppText } from '@/shared/components/AppText';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
// Not from expo-constants, whose copy stays in Metro's cache when the version changes.
import { version } from '../../package.json';

export function AccountPage() {
  const { t } = useTranslation('account');
  const { data: user, error, refetch } = useMe();
  return (
    <Page tab title={t('title')} subtitle={user?.email} onRefresh={refetch}>
      {user && <ProfileCard user={user} />}
      {user?.mailEnabled && <MailCard user={user} />}
      {!user &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingCards count={1} height={200} />
        ))}
      <AccessCard />
      <KeysCard />
      <CloseAccountCard />
      <AppText variant="caption" color="muted" center>
        {t('version', { version })}
      </AppText>
    </Page>
  );
}
