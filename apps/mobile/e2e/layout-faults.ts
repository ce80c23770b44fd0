/** Runs in the page. Lists text that is cut off, broken or overlapping, and controls that are small or out of reach. */
export function findLayoutFaults() {
  const TOLERANCE_PX = 1.5;
  const faults = new Set<string>();
  const root = document.querySelector('[role="alertdialog"]') ?? document.body;
  const isVisible = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const isScrollable = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const listAncestors = (element: Element | null): Element[] =>
    element ? [element, ...listAncestors(element.parentElement)] : [];

  function getLineBoxes(text: Node, start = 0, end = text.textContent.length) {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    // A font's box is taller than its letters.
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height / 4,
      bottom: bottom - height / 4,
    }));
  }

  const wordBoxes = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    if (!isVisible(text.parentElement)) continue;
    const ancestors = listAncestors(text.parentElement);
    const scroller = ancestors.find(isScrollable);
    const containers = ancestors
      .slice(0, scroller ? ancestors.indexOf(scroller) : undefined)
      .filter((container) => {
        const { overflow, backgroundColor } = getComputedStyle(container);
        return (
          overflow !== 'visible' ||
          backgroundColor !== 'rgba(0, 0, 0, 0)' ||
          container.parentElement === scroller
        );
      });
    const boxes = containers.map((container) => container.getBoundingClientRect());
    for (const { 0: word, index } of text.textContent.matchAll(/[^\s/\u00ad-]+/g)) {
      const lines = getLineBoxes(text, index, index + word.length);
      const breaksAnywhere = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(word);
      const followsSoftHyphen = text.textContent[index - 1] === '\u00ad';
      if (!breaksAnywhere && !followsSoftHyphen && lines.some((line) => line.top > lines[0].bottom))
        faults.add(`broken: ${word}`);
      for (const line of lines) {
        const isOverflowed = (box) =>
          Math.max(
            box.left - line.left,
            line.right - box.right,
            box.top - line.top,
            line.bottom - box.bottom,
          ) > TOLERANCE_PX;
        if (boxes.some(isOverflowed)) faults.add(`cut off: ${word}`);
        const overlappedBox = wordBoxes.find(
          (other) =>
            other.text !== text &&
            other.scroller === scroller &&
            Math.min(
              other.right - line.left,
              line.right - other.left,
              other.bottom - line.top,
              line.bottom - other.top,
            ) > TOLERANCE_PX,
        );
        if (overlappedBox) faults.add(`overlap: ${word} and ${overlappedBox.word}`);
        wordBoxes.push({ ...line, word, text, scroller });
      }
    }
  }

  const controls = [
    ...root.querySelectorAll('[role="button"], [role="tab"], [role="radio"], [role="switch"]'),
  ].filter((element) => element.checkVisibility());
  const scrollers = [...new Set(controls.flatMap(listAncestors))]
    .filter(isScrollable)
    .map((scroller) => [scroller, scroller.scrollTop]);
  for (const control of controls) {
    // A switch is operated through its whole row.
    const target =
      control.role === 'switch'
        ? listAncestors(control).findLast((element) => element.matches('[tabindex="-1"]'))
        : control;
    const name = control.ariaLabel ?? control.textContent;
    target.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.9) faults.add(`small: ${name}`);
    const hitElement = document.elementFromPoint(x + width / 2, y + height / 2);
    const isReachable = control.ariaDisabled ? hitElement !== null : target.contains(hitElement);
    if (!isReachable) faults.add(`out of reach: ${name}`);
  }
  for (const [scroller, scrollTop] of scrollers) scroller.scrollTop = scrollTop;
  return [...faults];
}
