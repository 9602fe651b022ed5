import type { RecentItem } from './schemas';

const MAX_RECENT_ITEMS = 20;

/** Moves `charId` to the front and drops the oldest items beyond the limit. */
export function addRecentItem(items: readonly RecentItem[], charId: number, now: Date): RecentItem[] {
  const otherItems = items.filter((item) => item.charId !== charId);
  return [{ charId, viewedAt: now.toISOString() }, ...otherItems].slice(0, MAX_RECENT_ITEMS);
}
