// The app shows the previous screen at once, but `history.go` changes the address later, in the browser's own process.
// A test is quick enough to act in between: a reload then opens the wrong address, and the traversal undoes a tap.

// A traversal that `pushState` cancels fires no event.
const TRAVERSAL_TIMEOUT_MS = 2000;

/**
 * Makes each page of `context` keep its latest `history.go` in `window.historyTraversal`, and start it `delayMs` late.
 * A transparent overlay makes Playwright's clicks wait for it.
 */
export function trackHistoryTraversals(context, delayMs) {
  return context.addInitScript(
    ({ delayMs, timeoutMs }) => {
      const traverseHistory = history.go.bind(history);
      history.go = (delta) => {
        const overlay = document.body.appendChild(document.createElement('div'));
        Object.assign(overlay.style, { position: 'fixed', inset: 0, zIndex: 2 ** 31 - 1 });
        window.historyTraversal = new Promise((resolve) => {
          addEventListener('popstate', resolve, { once: true });
          setTimeout(resolve, timeoutMs);
        }).then(() => overlay.remove());
        if (delayMs) setTimeout(traverseHistory, delayMs, delta);
        else traverseHistory(delta);
      };
    },
    { delayMs, timeoutMs: TRAVERSAL_TIMEOUT_MS },
  );
}

/** Waits for `frameCount` frames, an idle main thread and the end of a tracked history traversal. */
export function waitForIdle(page, frameCount) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
    let traversal;
    do {
      traversal = window.historyTraversal;
      await traversal;
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    } while (traversal !== window.historyTraversal);
  }, frameCount);
}
