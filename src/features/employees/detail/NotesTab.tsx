import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { FormSheet } from '@/shared/forms/FormSheet';
import { optionalText } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { Member } from '@/store/api';

import type { CompanySetup } from '../hooks/useCompanySetup';
import { useMemberPermissions } from '../hooks/useMemberPermissions';
import { useMemberUpdate } from '../hooks/useMemberUpdate';

const MAX_NOTES_LENGTH = 5000;

interface NotesProps {
  member: Member;
  setup: CompanySetup;
}

export function NotesTab({ member, setup }: NotesProps) {
  const { t } = useTranslation('employees');
  const { canEdit } = useMemberPermissions(member);
  // Holds the version that the edit is based on, which a refetch must not replace.
  const [editedMember, setEditedMember] = useState<Member>();
  const openSheet = () => setEditedMember(member);

  return (
    <>
      {member.notes === '' ? (
        <EmptyState
          compact
          illustration="message"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
          action={canEdit ? { label: t('notes.add'), icon: 'add', onPress: openSheet } : undefined}
        />
      ) : (
        <Card>
          <Text selectable>{member.notes}</Text>
          <Text variant="small" color="textSecondary">
            {t('notes.hint')}
          </Text>
          {canEdit && (
            <Button variant="tonal" icon="create-outline" label={t('notes.edit')} onPress={openSheet} />
          )}
        </Card>
      )}
      {editedMember && (
        <NotesSheet member={editedMember} setup={setup} onClose={() => setEditedMember(undefined)} />
      )}
    </>
  );
}

function NotesSheet({ member, setup, onClose }: NotesProps & { onClose: () => void }) {
  const { t } = useTranslation(['employees', 'common']);
  const updateMember = useMemberUpdate(setup);
  const form = useAppForm({
    schema: z.object({ notes: optionalText(MAX_NOTES_LENGTH) }),
    defaultValues: { notes: member.notes },
    onSubmit: async (changes) => {
      await updateMember(member, changes);
      showToast(t('common:states.saved'));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={member.name} subtitle={t('notes.hint')} onClose={onClose}>
      <TextField
        control={form.control}
        name="notes"
        label={t('fields.notes')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </FormSheet>
  );
}
