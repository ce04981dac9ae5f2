import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnCount } from '../../hooks/useColumnCount';
import { useIsCompactWindow } from '../../theme';
import type { Member } from '../../types';
import { Avatar, FittedText } from '../ui';

const MIN_CARD_WIDTH = 190;
const MAX_SMALL_FAMILY_SIZE = 4;

interface MemberGridProps {
  members: Member[];
  renderCard: (member: Member) => ReactNode;
}

/** Two cards per row, or three for a large family on a tablet. */
export function MemberGrid({ members, renderCard }: MemberGridProps): ReactElement {
  const hasThreeColumns = useColumnCount(MIN_CARD_WIDTH, 3) === 3 && members.length > MAX_SMALL_FAMILY_SIZE;

  return (
    <View className={cn('w-full self-center', !hasThreeColumns && 'max-w-md')}>
      <View className="-m-1.5 flex-row flex-wrap justify-center">
        {members.map((member) => (
          <View key={member.id} className={cn('p-1.5', hasThreeColumns ? 'w-1/3' : 'w-1/2')}>
            {renderCard(member)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** The avatar and the name in a card of MemberGrid. */
export function MemberPortrait({ member }: { member: Member }): ReactElement {
  const isCompact = useIsCompactWindow();

  return (
    <>
      <Avatar avatar={member.avatar} size={isCompact ? 72 : 104} />
      <View className="w-full grow justify-center">
        <FittedText variant="heading" numberOfLines={2} className="text-center">
          {member.displayName}
        </FittedText>
      </View>
    </>
  );
}
