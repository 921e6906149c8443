/** The index of the first element that is not `before`, in a list where all such elements come first. */
export const firstAfter = <Item>(list: readonly Item[], before: (item: Item) => boolean) => {
  let low = 0
  let high = list.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (before(list[middle] as Item)) {
      low = middle + 1
    } else {
      high = middle
    }
  }
  return low
}

/** A sorted list with one of its elements taken out, one put in, or both, without sorting it again. */
export const swapSorted = <Item>(list: readonly Item[], order: (a: Item, b: Item) => number, leaving?: Item, arriving?: Item) => {
  if (!leaving && !arriving) {
    return list
  }
  const next = list.slice()
  const placeOf = (item: Item) => firstAfter(next, (other) => order(other, item) < 0)
  if (leaving) {
    next.splice(placeOf(leaving), 1)
  }
  if (arriving) {
    next.splice(placeOf(arriving), 0, arriving)
  }
  return next
}
