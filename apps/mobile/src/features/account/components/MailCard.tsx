import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@smart-meter/core/api/account';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useWrite } from '@/shared/hooks/useWrite';
import { useRememberMe, useUpdateMe } from '../hooks/useMe';
import { meService } from '../services/me.service';
import { EmailSheet } from './EmailSheet';

export function MailCard({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const { email, emailVerified, pendingEmail } = user;
  const [changing, setChanging] = useState(false);
  const onSuccess = useRememberMe();
  const verify = useWrite({
    mutationFn: meService.verifyEmail,
    onSuccess,
    saved: t('mail.sent', { email }),
  });
  const keep = useWrite({ mutationFn: meService.keepEmail, onSuccess });
  const setAlerts = useUpdateMe();

  return (
    <Card>
      <ListRow
        icon="mail-outline"
        title={t('mail.change')}
        subtitle={email}
        onPress={() => setChanging(true)}
      />
      {pendingEmail ? (
        <Banner
          tone="info"
          message={t('mail.pending', { email: pendingEmail })}
          action={{ label: t('mail.keep'), onPress: keep.mutate }}
        />
      ) : (
        !emailVerified && (
          <Banner
            tone="info"
            title={t('mail.unverified')}
            message={t('mail.unverifiedWhy')}
            action={{ label: t('mail.resend'), onPress: verify.mutate }}
          />
        )
      )}
      <SwitchRow
        title={t('mail.alerts')}
        subtitle={t(emailVerified ? 'mail.alertsHint' : 'mail.alertsLocked')}
        value={setAlerts.isPending ? !!setAlerts.variables.alertsByMail : user.alertsByMail}
        disabled={!emailVerified}
        onChange={(alertsByMail) => setAlerts.mutate({ alertsByMail })}
      />
      <FailureBanner error={setAlerts.error ?? (pendingEmail ? keep : verify).error} />
      {changing && <EmailSheet onClose={() => setChanging(false)} />}
    </Card>
  );
}
