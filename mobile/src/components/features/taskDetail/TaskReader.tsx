import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpeak } from '../../../hooks/useSpeak';
import { i18n } from '../../../i18n';
import type { DayEntry } from '../../../utils/childDay';
import { Button } from '../../ui';
import { buildNoticeSpeech, type ChildNotice } from '../child/NoticeCard';
import { buildSpokenText } from '../picture/spokenText';
import { useReadAloud } from '../picture/useReadAloud';

function listSpokenParts(entry: DayEntry | undefined): (string | undefined)[] {
  if (!entry) return [i18n.t('child.task.gone.title')];
  const { title, description, reviewNote, steps = [] } = entry.instance;
  if (entry.status === 'open' || entry.status === 'overdue') return [title, description, ...steps];
  // Online, "queued" turns into "pending" within a moment. One text for both is read once.
  if (entry.status === 'queued' || entry.status === 'pending') return [title, i18n.t('child.task.pending.title')];
  // The steps are ticked again after a rejection.
  return [title, i18n.t(`child.status.${entry.status}`), reviewNote, ...(entry.status === 'rejected' ? steps : [])];
}

interface TaskReaderProps {
  /** Undefined for an instance that is no longer part of the child's day. */
  entry: DayEntry | undefined;
  refusal: ChildNotice | undefined;
}

/** Reads Task Detail aloud when it opens, when its content changes and when pressed. */
export function TaskReader({ entry, refusal }: TaskReaderProps): ReactElement {
  const { t } = useTranslation();
  const speak = useSpeak();
  const text = buildSpokenText([refusal && buildNoticeSpeech(refusal), ...listSpokenParts(entry)]);
  useReadAloud(text);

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
