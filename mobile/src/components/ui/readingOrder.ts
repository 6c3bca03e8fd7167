/**
 * FlashList recycles cells where they stand in the page, but the Tab key and screen readers follow
 * the page's order. This puts the cells back in the order in which they are shown.
 */

const SORT_AFTER_MS = 100;

const places = new WeakMap<Element, number>();
const unsorted = new WeakSet<Element>();

function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0));
  // A cell that is moved loses its focus or its press, so the others move around that one.
  const inUse = cells.findIndex((cell) => cell.matches(":focus-within, :active"));
  const fixed = inUse < 0 ? cells.length >> 1 : inUse;
  for (let at = fixed + 1; at < cells.length; at++) {
    if (cells[at - 1]!.nextSibling !== cells[at]) cells[at - 1]!.after(cells[at]!);
  }
  for (let at = fixed - 1; at >= 0; at--) {
    if (cells[at + 1]!.previousSibling !== cells[at]) cells[at + 1]!.before(cells[at]!);
  }
}

export function placeInReadingOrder(cell: Element, place: number) {
  places.set(cell, place);
  const list = cell.parentElement;
  if (!list || unsorted.has(list)) return;
  unsorted.add(list);
  setTimeout(() => {
    unsorted.delete(list);
    sortCells(list);
  }, SORT_AFTER_MS);
}
