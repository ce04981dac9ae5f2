import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { MAX_CONTROL_FONT_SCALE, resolveArtKey } from '../../../theme';
import type { Member } from '../../../types';
import { formatList } from '../../../utils/format';
import { Art, Badge, Text } from '../../ui';

const MAX_NAME_COUNT = 3;

function NameBadge({ child }: { child: Member }): ReactElement {
  return (
    <View className="max-w-44 flex-row items-center gap-1 rounded-full bg-input py-[3px] pl-1.5 pr-2">
      <Art name={resolveArtKey(child.avatar, 'avatar')} size={16} />
      <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="shrink">
        {child.displayName}
      </Text>
    </View>
  );
}

/** Names up to MAX_NAME_COUNT children. More share one badge of avatars, which keeps the row short. */
export function AssigneeBadges({ assigneeIds }: { assigneeIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const assignees = useChildren().filter(({ id }) => assigneeIds.includes(id));

  if (assignees.length === 0) return <Badge tone="error" icon="person-outline" label={t('tasks.unassigned')} />;
  if (assignees.length <= MAX_NAME_COUNT) return assignees.map((child) => <NameBadge key={child.id} child={child} />);
  return (
    <View
      role="img"
      aria-label={formatList(assignees.map(({ displayName }) => displayName))}
      className="max-w-full flex-row flex-wrap items-center gap-1 rounded-tile bg-input px-2 py-0.5"
    >
      {assignees.map(({ id, avatar }) => (
        <Art key={id} name={resolveArtKey(avatar, 'avatar')} size={18} />
      ))}
    </View>
  );
}
