export interface TimelineItem {
  id: string;
  /** "YYYY-MM-DD" in the family's time zone. */
  date: string;
}

export type TimelineEntry<Item> =
  | { type: 'day'; key: string; date: string }
  | { type: 'standalone'; key: string; item: Item }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/**
 * Flattens `items`, newest first, into the entries of a virtualized list: a heading per date, then its items.
 * Adjacent rows are drawn as one card, whose ends `isFirst` and `isLast` mark.
 */
export function groupByDay<Item extends TimelineItem>(
  items: readonly Item[],
  isStandalone?: (item: Item) => boolean,
): TimelineEntry<Item>[] {
  const entries: TimelineEntry<Item>[] = [];
  const listedDates = new Set<string>();

  for (const item of items) {
    if (!listedDates.has(item.date)) {
      listedDates.add(item.date);
      entries.push({ type: 'day', key: item.date, date: item.date });
    }
    if (isStandalone?.(item)) {
      entries.push({ type: 'standalone', key: item.id, item });
      continue;
    }
    const previous = entries.at(-1);
    if (previous?.type === 'row') previous.isLast = false;
    entries.push({ type: 'row', key: item.id, item, isFirst: previous?.type !== 'row', isLast: true });
  }
  return entries;
}
