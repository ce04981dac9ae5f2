import type { ReactElement } from 'react';

import { i18n } from '../../../i18n';
import type { ChildDay } from '../../../utils/childDay';
import { reasonArt, REASONS } from '../dayOff/dayOff';
import { buildSpokenText } from '../picture/spokenText';
import { useReadAloud } from '../picture/useReadAloud';
import { getDayOutcome } from './dayOutcome';
import { buildNoticeSpeech, NoticeCard, type ChildNotice } from './NoticeCard';
import { useRefusalNotices } from './useRefusalNotices';

function buildDayOffNotice({ today }: ChildDay): ChildNotice | undefined {
  const reason = REASONS.find((candidate) => today.some(({ instance }) => instance.excuse === candidate));
  if (!reason) return undefined;
  return {
    id: 'dayOff',
    tone: 'info',
    art: reasonArt[reason],
    title: i18n.t(`daysOff.child.${reason}`),
    message: i18n.t('daysOff.child.message'),
  };
}

function buildAllDoneNotice(day: ChildDay): ChildNotice | undefined {
  const outcome = getDayOutcome(day);
  if (!outcome) return undefined;
  return {
    id: 'allDone',
    tone: 'success',
    art: 'party',
    title: i18n.t('child.home.allDone.title'),
    message: i18n.t(`child.home.allDone.${outcome}`),
  };
}

/** The cards above the task list: refused submissions, a day off and a finished day. Picture mode reads them aloud. */
export function DayNotices({ day }: { day: ChildDay }): ReactElement[] {
  const refusals = useRefusalNotices();
  const notices = [...refusals, buildDayOffNotice(day), buildAllDoneNotice(day)].filter(
    (notice) => notice !== undefined,
  );
  useReadAloud(buildSpokenText(notices.map(buildNoticeSpeech)));

  return notices.map((notice) => <NoticeCard key={notice.id} notice={notice} />);
}
