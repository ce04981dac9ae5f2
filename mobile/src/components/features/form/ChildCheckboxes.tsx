import type { ReactElement } from 'react';

import { useChildren } from '../../../hooks/useMe';
import { toggleItem } from '../../../utils/lists';
import { Chip } from '../../ui';

interface ChildCheckboxesProps {
  /** The selected children's IDs. That of a deleted child has no chip, and is dropped by the next change. */
  value: string[];
  onChange: (childIds: string[]) => void;
}

/** One chip per child, for a wrapping row. */
export function ChildCheckboxes({ value, onChange }: ChildCheckboxesProps): ReactElement[] {
  const children = useChildren();
  const selectedIds = value.filter((childId) => children.some(({ id }) => id === childId));

  return children.map(({ id, displayName, avatar }) => (
    <Chip
      key={id}
      role="checkbox"
      label={displayName}
      avatar={avatar}
      selected={selectedIds.includes(id)}
      onPress={() => onChange(toggleItem(selectedIds, id))}
    />
  ));
}
