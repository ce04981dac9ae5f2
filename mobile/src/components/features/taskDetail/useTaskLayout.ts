import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from '../../../theme';

const MIN_REGULAR_HEIGHT = 760;
const MIN_TABLET_HEIGHT = 1000;

interface TaskLayout {
  /** The heading is smaller and the facts come last, so that a parent's note or a checklist needs no scrolling. */
  isCompact: boolean;
  pictureSize: number;
}

export function useTaskLayout(hasChecklist: boolean): TaskLayout {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  if (hasLargeText || height < MIN_REGULAR_HEIGHT) return { isCompact: true, pictureSize: 80 };
  if (height >= MIN_TABLET_HEIGHT) return { isCompact: false, pictureSize: hasChecklist ? 184 : 240 };
  return { isCompact: hasChecklist, pictureSize: hasChecklist ? 128 : 184 };
}
