import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { useSpeak } from '../../../hooks/useSpeak';
import type { DayEntry } from '../../../utils/childDay';
import { Button, IconButton } from '../../ui';

export function ReadAloudButton({ text, className }: { text: string; className?: string }): ReactElement {
  const { t } = useTranslation();
  const speak = useSpeak();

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

/** The punctuation makes the voice pause between the parts. */
function buildSpokenText(parts: (string | undefined)[]): string {
  return parts.flatMap((part) => (part ? part.replace(/[^.!?]$/u, '$&.') : [])).join(' ');
}

function listSpokenParts({ instance, status }: DayEntry, statusText: string): (string | undefined)[] {
  const { title, description, reviewNote, steps = [] } = instance;
  if (status === 'open' || status === 'overdue') return [title, description, ...steps];
  // The steps are ticked again after a rejection.
  return [title, statusText, reviewNote, ...(status === 'rejected' ? steps : [])];
}

/** Reads a task aloud when it opens, when its status changes and when pressed. Closing the screen stops it. */
export function TaskReader(entry: DayEntry): ReactElement {
  const { t } = useTranslation();
  const { speech } = useDevice();
  const speak = useSpeak();
  const text = buildSpokenText(listSpokenParts(entry, t(`child.status.${entry.status}`)));

  useEffect(() => {
    speak(text);
    return () => speech.stop();
  }, [speak, speech, text]);

  return (
    <Button
      size="compact"
      variant="secondary"
      icon="volume-high"
      label={t('pictureMode.listen')}
      onPress={() => speak(text)}
    />
  );
}
