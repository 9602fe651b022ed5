import type { Content } from '../../../services/createContentStore';

/** Lists the numbers from 1 to the highest stroke count, including those that no character has. */
export async function loadStrokeCounts({ repo }: Content): Promise<number[]> {
  return Array.from({ length: await repo.getMaxStrokeCount() }, (_, index) => index + 1);
}
