import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { deleteMember } from '../../../services/family';
import { TOPICS } from '../../../services/queryClient';
import type { Member } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { BottomSheet, Button, Notice, Text, TextField } from '../../ui';
import { nameInputProps } from '../member/nameInputProps';

interface DeleteChildSheetProps {
  child: Member;
  onClose: () => void;
  onDeleted: () => void;
}

/** Ignores case, repeated spaces and the curly apostrophe that iOS types. */
function normalizeName(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}

export function DeleteChildSheet({ child, onClose, onDeleted }: DeleteChildSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const deletion = useApiMutation({ mutationFn: deleteMember, topics: TOPICS });
  const name = child.displayName;

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('settings.deleteChild.title', { name })}
      footer={
        <>
          {deletion.isError && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
          <Button
            variant="danger"
            label={t('settings.deleteForever')}
            disabled={normalizeName(typedName) !== normalizeName(name)}
            busy={deletion.isPending}
            onPress={() => deletion.mutate(child.id, { onSuccess: onDeleted })}
          />
        </>
      }
    >
      <Text className="text-muted">{t('settings.deleteChild.message', { name })}</Text>
      <TextField
        {...nameInputProps}
        label={t('settings.deleteChild.field', { name })}
        value={typedName}
        onChangeText={setTypedName}
      />
    </BottomSheet>
  );
}
