import type { MockResultItem } from './results';

function isMissedItem({ outcome }: MockResultItem): boolean {
  return outcome === 'wrong' || outcome === 'blank';
}

/** Separates the wrong and blank items from the correct and annulled ones, keeping exam order. */
export function partitionResultItems(items: MockResultItem[]) {
  return {
    missedItems: items.filter(isMissedItem),
    otherItems: items.filter((item) => !isMissedItem(item)),
  };
}

/** Returns the partition that contains `questionId`, which a review steps through. */
export function listReviewItems(items: MockResultItem[], questionId: string): MockResultItem[] {
  const { missedItems, otherItems } = partitionResultItems(items);
  return missedItems.some(({ question }) => question.id === questionId) ? missedItems : otherItems;
}
