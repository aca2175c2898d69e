export interface Reading {
  /** Sideways overflow, cut-off text and words broken in the middle. */
  faults: string[];
  /** The app's own words that are on the screen. */
  words: string[];
}

/**
 * Measures the top layer. `theirs` is what users wrote, which may be cut short or broken anywhere.
 * It runs in the page, so it reaches nothing outside itself.
 */
export function readScreen(theirs: string[]): Reading {
  const SLACK = 1;
  // Chinese characters and hiragana may end a line anywhere.
  const WORD = /[\p{sc=Latin}\p{sc=Hangul}\d]+|[\p{sc=Katakana}ー]+|\p{L}/gu;
  const faults = new Set<string>();
  const words: string[] = [];

  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[inert], select');
  const sticksOut = (inner: DOMRect, outer: DOMRect) =>
    inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;

  /** What is wrong with `box` among the elements around it, up to one that scrolls its way. */
  function misfit(box: DOMRect, innermost: Element): string | undefined {
    let [across, down, inFlow] = [true, true, true];
    // A font's box is taller than its letters.
    const air = box.height / 4;
    for (let element = innermost; element; element = element.parentElement) {
      const { overflowX, overflowY, position, display } = getComputedStyle(element);
      if (display === 'contents' || display === 'inline') continue;
      const frame = element.getBoundingClientRect();
      const clips = overflowX !== 'visible';
      across &&= !(overflowX === 'auto' && overflowY === 'hidden');
      down &&= overflowY !== 'auto' && overflowY !== 'scroll';
      const below = box.bottom - air > frame.bottom || box.top + air < frame.top;
      if (clips && down && below) return 'is cut off';
      if (across && (clips || inFlow) && sticksOut(box, frame)) {
        return clips ? 'is cut off' : 'overflows';
      }
      inFlow &&= position !== 'absolute';
    }
  }

  function readText(node: Text) {
    const ours = theirs.reduce(
      (text, own) => text.replaceAll(own, ' '.repeat(own.length)),
      node.data,
    );
    const range = document.createRange();
    for (const { 0: word, index } of ours.matchAll(WORD)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      const broken = boxes.some(({ top }) => top > boxes[0].top + boxes[0].height / 2);
      const fault = broken
        ? `breaks “${word}”`
        : boxes.map((box) => misfit(box, node.parentElement)).find(Boolean);
      if (fault) faults.add(`“${node.data}” ${fault}`);
      words.push(word);
    }
  }

  function readPlaceholder(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const pen = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (pen.measureText(input.placeholder).width > room + SLACK) {
      faults.add(`“${input.placeholder}” is cut off`);
    }
  }

  for (const element of [...document.querySelectorAll('body, #root *')].filter(shown)) {
    const scrollsDown = element === document.body || getComputedStyle(element).overflowY === 'auto';
    if (scrollsDown && element.scrollWidth > element.clientWidth + SLACK) {
      faults.add(`“${element.textContent.slice(0, 40)}” is wider than its page`);
    }
    if (element.matches('input:placeholder-shown')) readPlaceholder(element as HTMLInputElement);
    for (const node of element.childNodes) {
      const rollingDigit = /^\d$/.test(node.nodeValue) && element.closest('[aria-hidden=true]');
      if (node instanceof Text && !rollingDigit) readText(node);
    }
  }
  return { faults: [...faults], words };
}
