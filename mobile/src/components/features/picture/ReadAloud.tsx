import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { useSpeak } from '../../../hooks/useSpeak';
import type { Instance } from '../../../types';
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
function joinSentences(parts: (string | undefined)[]): string {
  return parts.flatMap((part) => (part ? part.replace(/[^.!?]$/u, '$&.') : [])).join(' ');
}

function listInstructions({ title, description, steps = [] }: Instance): string[] {
  return [title, description, ...steps];
}

/** Reads a task aloud when it opens, when its status changes and when pressed. Closing the screen stops it. */
export function TaskReader({ instance, status }: DayEntry): ReactElement {
  const { t } = useTranslation();
  const { speech } = useDevice();
  const speak = useSpeak();
  const statusText = t(`child.status.${status}`);
  const text = joinSentences(
    status === 'open' || status === 'overdue'
      ? listInstructions(instance)
      : [instance.title, statusText, instance.reviewNote],
  );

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
