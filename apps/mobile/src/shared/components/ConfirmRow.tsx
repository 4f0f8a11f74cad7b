import { useState } from 'react';
import type { Write } from '../hooks/useWrite';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  question: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  /** The row names a thing rather than the act, so only its question looks dangerous. */
  plainRow?: boolean;
  action: Write;
}

/** A row that asks before it acts, and keeps the question open if the action fails. */
export function ConfirmRow({
  question,
  message,
  confirmLabel,
  danger,
  plainRow,
  action,
  ...row
}: Props) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const ask = () => {
    action.reset();
    setAsking(true);
  };
  return (
    <>
      <ListRow {...row} look={danger && !plainRow ? 'danger' : 'plain'} onPress={ask} />
      <ConfirmSheet
        visible={asking}
        title={question}
        message={message}
        confirmLabel={confirmLabel}
        danger={danger}
        loading={action.isPending}
        error={action.error}
        onConfirm={() => action.mutate(undefined, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}
