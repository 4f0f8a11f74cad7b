import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Member } from '@smart-meter/core/api/sharing';
import { may } from '@smart-meter/core/roles';
import { useMe } from '@/features/account';
import { Card } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { NoteLine } from '@/shared/components/NoteLine';
import { useRemoveMember } from '../hooks/useMembers';

export const ROLE_ICONS = {
  owner: 'person-outline',
  viewer: 'eye-outline',
  installer: 'construct-outline',
} as const;

function RemoveButton({ meterId, member }: { meterId: string; member: Member }) {
  const { t } = useTranslation('sharing');
  const remove = useRemoveMember(meterId, member);
  const [asking, setAsking] = useState(false);
  const name = member.displayName ?? member.email;
  return (
    <>
      <IconButton
        bare
        icon="person-remove-outline"
        label={t('members.removeLabel', { name })}
        onPress={() => {
          remove.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('members.question', { name })}
        message={t('members.message')}
        confirmLabel={t('members.remove')}
        loading={remove.isPending}
        error={remove.error}
        onConfirm={remove.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function MembersCard({ meter, members }: { meter: Meter; members: Member[] }) {
  const { t } = useTranslation('sharing');
  const myId = useMe().data?.id;
  return (
    <Card testID="members" title={t('members.title')}>
      {members.map((member) => {
        const { userId, email, displayName, role } = member;
        const name = displayName ?? email;
        const isRemovable = may(meter.role, 'manage') && role !== 'owner';
        return (
          <ListRow
            key={userId}
            icon={ROLE_ICONS[role]}
            title={userId === myId ? t('members.you', { name }) : name}
            subtitle={[t(`roles.${role}`), ...(displayName ? [email] : [])].join(' · ')}
            right={isRemovable && <RemoveButton meterId={meter.id} member={member} />}
          />
        );
      })}
      {meter.role !== 'owner' && (
        <NoteLine icon="information-circle-outline" text={t(`ownRights.${meter.role}`)} />
      )}
    </Card>
  );
}
