import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useSpeak } from '../../../hooks/useSpeak';
import { IconButton } from '../../ui';

/** Renders nothing outside picture mode. */
export function ReadAloudButton({ text, className }: { text: string; className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const speak = useSpeak();
  const { pictureMode } = useActiveProfile();
  if (!pictureMode) return null;

  return (
    <IconButton
      icon="volume-high"
      color="accent"
      label={t('pictureMode.readAloud', { text })}
      className={className}
      onPress={() => speak(text)}
    />
  );
}
