import type { Page } from '@playwright/test';

/**
 * Returns the texts that extend past a side of the window or of a clipping ancestor. React Native's views clip
 * instead of scrolling, so the document's own width would not show them. Horizontal scroll views and texts that
 * end in an ellipsis are exempt.
 */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 1;
    const overflowingTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();

    while (walker.nextNode()) {
      range.selectNode(walker.currentNode);
      const text = range.getBoundingClientRect();
      if (text.width === 0) continue;

      for (let element = walker.currentNode.parentElement; element; element = element.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(element);
        if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') break;
        if (overflowX === 'visible' && element !== document.body) continue;

        const box = element.getBoundingClientRect();
        if (text.left < box.left - tolerance || text.right > box.right + tolerance) {
          overflowingTexts.push(range.toString());
          break;
        }
      }
    }
    return overflowingTexts;
  });
}
