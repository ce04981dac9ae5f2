import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../../types';
import { BottomSheet, Chip } from '../../ui';
import { ParentVerification } from './ParentVerification';

interface PinSheetProps {
  isOpen: boolean;
  /** With more than one, the sheet offers a choice. */
  parents: Member[];
  onClose: () => void;
  /** The sheet stores nothing: the caller opens the profile with the token, or uses it for one request. */
  onVerified: (parentToken: string, parent: Member) => void;
}

export function PinSheet({ isOpen, parents, onClose, onVerified }: PinSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const parent = parents.find(({ id }) => id === selectedId) ?? parents[0];
  if (!parent) return null;

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('auth.pin.sheetTitle')} isTitleHidden>
      {parents.length > 1 && (
        <View className="flex-row flex-wrap justify-center gap-2 px-8">
          {parents.map(({ id, displayName, avatar }) => (
            <Chip
              key={id}
              label={displayName}
              avatar={avatar}
              selected={id === parent.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      )}
      <ParentVerification key={parent.id} parent={parent} onVerified={(token) => onVerified(token, parent)} />
    </BottomSheet>
  );
}
