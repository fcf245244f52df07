// Runs inside the page.
function listBrokenWords() {
  const brokenWords = new Set();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    // A longer word, an email address or a username may be wider than the screen.
    const words = node.data.matchAll(/(?<![\p{L}@._])\p{L}{2,14}(?![\p{L}@_])/gu);
    for (const { 0: word, index } of words) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) {
        brokenWords.add(word);
      }
    }
  }
  return [...brokenWords];
}

/** Resolves to a description of each word that a line break splits. */
export async function auditText(page) {
  const brokenWords = await page.evaluate(listBrokenWords);
  return brokenWords.map((word) => `The word "${word}" is split over two lines`);
}
