import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColumnCount } from '../../../hooks/useColumnCount';
import type { Instance } from '../../../types';
import { formatDate, formatNumber, formatTime } from '../../../utils/format';
import { Art, Card, FittedText, Icon, ListGroup, Text } from '../../ui';

const MIN_TILE_WIDTH = 90;

interface Fact {
  key: string;
  icon: ReactNode;
  value: string;
  caption: string;
}

function FactTile({ fact }: { fact: Fact }): ReactElement {
  return (
    <Card className="flex-1 px-1.5 py-3">
      <View accessible className="items-center">
        <View className="mb-1 h-6 justify-center">{fact.icon}</View>
        <FittedText variant="rowTitle" numberOfLines={1} className="text-center">
          {fact.value}
        </FittedText>
        <Text variant="caption" className="text-center">
          {fact.caption}
        </Text>
      </View>
    </Card>
  );
}

function FactRow({ fact }: { fact: Fact }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      {fact.icon}
      <Text variant="rowTitle" className="flex-1">
        {fact.value} <Text variant="caption">{fact.caption}</Text>
      </Text>
    </View>
  );
}

/** Three tiles, or three rows where large text leaves no room for them. `today` is the family's current date. */
export function TaskFacts({ instance, today }: { instance: Instance; today: string }): ReactElement {
  const { t } = useTranslation();
  const { stars, date, dueTime, photoRequired } = instance;
  const facts: Fact[] = [
    {
      key: 'stars',
      icon: <Art name="star" size={24} />,
      value: formatNumber(stars),
      caption: t('child.task.stars', { count: stars }),
    },
    {
      key: 'dueTime',
      icon: <Icon name="time" size={24} color="pending-bright" />,
      value: formatTime(dueTime),
      caption: date === today ? t('child.task.dueToday') : t('child.task.dueOn', { date: formatDate(date, 'short') }),
    },
    {
      key: 'photo',
      icon: <Icon name="camera" size={24} color={photoRequired ? 'switch-on' : 'locked'} />,
      value: t(photoRequired ? 'child.task.photo' : 'child.task.noPhoto'),
      caption: t('child.task.needed'),
    },
  ];
  const fitsOneRow = useColumnCount(MIN_TILE_WIDTH, facts.length) === facts.length;

  return fitsOneRow ? (
    <View className="flex-row gap-2.5">
      {facts.map((fact) => (
        <FactTile key={fact.key} fact={fact} />
      ))}
    </View>
  ) : (
    <ListGroup>
      {facts.map((fact) => (
        <FactRow key={fact.key} fact={fact} />
      ))}
    </ListGroup>
  );
}
