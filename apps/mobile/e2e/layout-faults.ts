/** Runs in the page. Lists text that is cut off, broken or overlapping, and controls that are small or out of reach. */
export function layoutFaults() {
  const SLACK = 1.5;
  const faults = new Set<string>();
  const root = document.querySelector('[role="alertdialog"]') ?? document.body;
  const shown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const scrolls = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const ancestors = (element: Element | null): Element[] =>
    element ? [element, ...ancestors(element.parentElement)] : [];

  function linesOf(text: Node, from = 0, to = text.textContent.length) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    // A font's box is taller than its letters.
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height / 4,
      bottom: bottom - height / 4,
    }));
  }

  const placed = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    if (!shown(text.parentElement)) continue;
    const around = ancestors(text.parentElement);
    const scroller = around.find(scrolls);
    const holders = around.slice(0, scroller ? around.indexOf(scroller) : undefined).filter((holder) => {
      const { overflow, backgroundColor } = getComputedStyle(holder);
      return (
        overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || holder.parentElement === scroller
      );
    });
    const boxes = holders.map((holder) => holder.getBoundingClientRect());
    for (const { 0: word, index } of text.textContent.matchAll(/[^\s/\u00ad-]+/g)) {
      const lines = linesOf(text, index, index + word.length);
      const breaksAnywhere = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(word);
      const afterSoftHyphen = text.textContent[index - 1] === '\u00ad';
      if (!breaksAnywhere && !afterSoftHyphen && lines.some((line) => line.top > lines[0].bottom))
        faults.add(`broken: ${word}`);
      for (const line of lines) {
        const sticksOut = (box) =>
          Math.max(
            box.left - line.left,
            line.right - box.right,
            box.top - line.top,
            line.bottom - box.bottom,
          ) > SLACK;
        if (boxes.some(sticksOut)) faults.add(`cut off: ${word}`);
        const under = placed.find(
          (other) =>
            other.text !== text &&
            other.scroller === scroller &&
            Math.min(
              other.right - line.left,
              line.right - other.left,
              other.bottom - line.top,
              line.bottom - other.top,
            ) > SLACK,
        );
        if (under) faults.add(`overlap: ${word} and ${under.word}`);
        placed.push({ ...line, word, text, scroller });
      }
    }
  }

  const scrollers = [...document.querySelectorAll('div')]
    .filter(scrolls)
    .map((scroller) => [scroller, scroller.scrollTop]);
  const controls = root.querySelectorAll('[role="button"], [role="tab"], [role="radio"], [role="switch"]');
  for (const control of [...controls].filter((each) => each.checkVisibility())) {
    // A switch is worked by its whole row.
    const target =
      control.role === 'switch'
        ? ancestors(control).findLast((each) => each.matches('[tabindex="-1"]'))
        : control;
    const name = control.ariaLabel ?? control.textContent;
    target.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.9) faults.add(`small: ${name}`);
    const touched = document.elementFromPoint(x + width / 2, y + height / 2);
    const inReach = control.ariaDisabled ? touched !== null : target.contains(touched);
    if (!inReach) faults.add(`out of reach: ${name}`);
  }
  for (const [scroller, scrollTop] of scrollers) scroller.scrollTop = scrollTop;
  return [...faults];
}
