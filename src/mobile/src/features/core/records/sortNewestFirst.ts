/** Sorts `items` in place by an ISO 8601 UTC timestamp. Items with equal timestamps keep their order. */
export function sortNewestFirst<Item>(
  items: Item[],
  getTimestamp: (item: Item) => string
): Item[] {
  return items.sort((firstItem, secondItem) => {
    const first = getTimestamp(firstItem)
    const second = getTimestamp(secondItem)
    return Number(first < second) - Number(first > second)
  })
}
