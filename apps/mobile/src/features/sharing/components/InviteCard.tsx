import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import type { MemberRole } from '@smart-meter/core/roles';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useInviteOffer } from '../hooks/useCodeOffer';
import { CodeOfferRow } from './CodeOfferRow';
import { ROLE_ICONS } from './MembersCard';

function InviteRow({ meter, role }: { meter: Meter; role: MemberRole }) {
  const { t } = useTranslation('sharing');
  return (
    <CodeOfferRow
      kind="invite"
      meter={meter}
      offer={useInviteOffer(meter.id, role)}
      terms={{ role }}
      icon={ROLE_ICONS[role]}
      title={t(`invite.${role}`)}
      subtitle={t(`invite.hints.${role}`)}
    >
      <AppText color="muted">{t(`rights.${role}`)}</AppText>
    </CodeOfferRow>
  );
}

export function InviteCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('sharing');
  return (
    <Card title={t('invite.title')}>
      <InviteRow meter={meter} role="viewer" />
      <InviteRow meter={meter} role="installer" />
    </Card>
  );
}
