import { AxeBuilder } from '@axe-core/playwright';
import { getScreen } from './app.js';

const FAILING_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;

/** Resolves to a description of each serious or critical axe violation on `page`. */
export async function findAxeViolations(page) {
  // The app has no frames, and legacy mode avoids opening a second page for every analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(({ id, nodes }) => {
      const html = nodes[0].html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, MAX_HTML_LENGTH);
      return `${id} (${nodes.length} nodes): ${html} ${nodes[0].failureSummary.replaceAll(/\s+/g, ' ')}`;
    });
}

// Runs in the page, so it refers to nothing outside its body.
function listTextOverflows(root) {
  const TOLERANCE_PX = 1;
  const overflows = new Set();
  if (document.documentElement.scrollWidth > innerWidth) overflows.add('the document scrolls horizontally');

  function findOverflowKind(textNode, range) {
    range.selectNodeContents(textNode);
    const { left, right, width, bottom } = range.getBoundingClientRect();
    if (width === 0) return null;
    for (let element = textNode.parentElement; element !== root.parentElement; element = element.parentElement) {
      const { display, overflowX, webkitLineClamp, position, fontSize } = getComputedStyle(element);
      if (overflowX === 'auto' || position === 'absolute') break;
      if (display === 'inline' || display === 'contents') continue;
      const box = element.getBoundingClientRect();
      // A trailing space hangs outside its line.
      const maxRight = box.right + parseFloat(fontSize) / 3;
      if (left < box.left - TOLERANCE_PX || right > maxRight) {
        if (element === textNode.parentElement || overflowX === 'hidden' || element === root) return 'outside its box';
      }
      // An excerpt previews free text of any length, and links to the whole of it.
      const isClamped = webkitLineClamp !== 'none' && element.dataset.testid !== 'excerpt';
      if (isClamped && bottom > box.bottom + parseFloat(fontSize) / 2) return 'truncated';
    }
    for (const { 0: word, index } of textNode.data.matchAll(/(?<!\S)[\p{L}\d.,]{2,20}(?!\S)/gu)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      if (new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1) return 'broken inside a word';
    }
    return null;
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (!/[\p{L}\d]/u.test(textNode.data) || textNode.parentElement.closest('svg')) continue;
    const kind = findOverflowKind(textNode, range);
    if (kind) overflows.add(`text ${kind}: "${textNode.data}"`);
  }
  return [...overflows];
}

/** Resolves to a description of each overflowing, truncated or mid-word wrapped text in the dialog or screen in front. */
export async function findOverflows(page) {
  const dialogs = page.locator('[aria-modal="true"]');
  return ((await dialogs.count()) > 0 ? dialogs.last() : getScreen(page)).evaluate(listTextOverflows);
}
