import { MAX_NOTE_LENGTH, noteSchema } from '@smart-meter/core/api/fleet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { TextEditSheet } from '@/shared/components/TextEditSheet';
import { useNote } from '../hooks/useNote';

export function NoteCard({ meterId }: { meterId: string }) {
  const { t } = useTranslation('meterList');
  const { query, save } = useNote(meterId);
  const [editing, setEditing] = useState(false);
  const note = query.data;
  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        title={t('note.title')}
        subtitle={note || t(note === undefined && query.isError ? 'note.unread' : 'note.purpose')}
        // Editing a note that has not been read would overwrite it unseen.
        onPress={() => (note === undefined ? void query.refetch() : setEditing(true))}
      />
      {editing && (
        <TextEditSheet
          multiline
          title={t('note.title')}
          label={t('note.label')}
          initial={note ?? ''}
          schema={noteSchema.shape.note}
          invalidText={t('note.invalid', { max: MAX_NOTE_LENGTH })}
          save={save.mutateAsync}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
