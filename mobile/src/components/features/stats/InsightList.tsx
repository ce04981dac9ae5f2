import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatsWindow } from '../../../services/stats';
import type { ArtKey } from '../../../theme';
import type { Insight, InsightKind } from '../../../types';
import { formatWeekdayIndex } from '../../../utils/format';
import { ArtTile, ListGroup, ListRow } from '../../ui';

const artByKind: Record<InsightKind, ArtKey> = {
  rate_up: 'chart-up',
  rate_down: 'chart-down',
  none_missed: 'trophy',
  most_missed: 'bulb',
  best_weekday: 'calendar',
  not_enough_data: 'seedling',
};

interface InsightListProps {
  insights: Insight[];
  childName: string;
  days: StatsWindow;
}

export function InsightList({ insights, childName, days }: InsightListProps): ReactElement {
  const { t } = useTranslation();

  function describeInsight({ kind, taskTitle = '', weekday }: Insight): string {
    if (kind === 'rate_up' || kind === 'rate_down') {
      return t(`stats.insights.${kind}.${days === 7 ? 'week' : 'month'}`, { name: childName });
    }
    return t(`stats.insights.${kind}`, {
      name: childName,
      taskTitle,
      weekday: weekday ? formatWeekdayIndex(weekday) : '',
    });
  }

  return (
    <ListGroup>
      {insights.map((insight) => (
        <ListRow
          key={insight.kind}
          leading={<ArtTile name={artByKind[insight.kind]} size={40} />}
          label={describeInsight(insight)}
        />
      ))}
    </ListGroup>
  );
}
