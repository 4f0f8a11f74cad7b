import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  DISPLAY_NAME_MAX_LENGTH,
  displayNameSchema,
  type User,
} from '@smart-meter/core/api/account';
import { CurrencyField } from '@/shared/components/CurrencyField';
import { describeFailure } from '@/lib/failure';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { TextEditSheet } from '@/shared/components/TextEditSheet';
import { useUpdateMe } from '../hooks/useMe';

const nameOrNothing = z.union([z.string().trim().length(0), displayNameSchema]);

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const [renaming, setRenaming] = useState(false);
  const rename = useUpdateMe();
  const setCurrency = useUpdateMe();
  return (
    <Card>
      <ListRow
        icon="person-outline"
        title={t('name.label')}
        subtitle={user.displayName ?? t('name.none')}
        onPress={() => setRenaming(true)}
      />
      <CurrencyField
        value={user.currency}
        hint={t('currencyHint')}
        error={setCurrency.error ? describeFailure(setCurrency.error) : undefined}
        disabled={setCurrency.isPending}
        onChange={(currency) => setCurrency.mutate({ currency })}
      />
      {renaming && (
        <TextEditSheet
          title={t('name.label')}
          label={t('name.field')}
          initial={user.displayName ?? ''}
          schema={nameOrNothing}
          invalidText={t('name.invalid', { max: DISPLAY_NAME_MAX_LENGTH })}
          save={(name) => rename.mutateAsync({ displayName: name || null })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}
