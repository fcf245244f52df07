/**
 * Real timeouts that a test can expire early. Jest's fake timers do not suit these tests, because
 * `waitFor` would advance them past the app's request timeouts while the real server responds.
 */
export function createTimeoutTracker() {
  const pendingTimeouts = new Map();
  let isStopped = false;

  function clearTrackedTimeout(timer) {
    pendingTimeouts.delete(timer);
    clearTimeout(timer);
  }

  return {
    setTimeout(callback, delayMs, ...callbackArguments) {
      if (isStopped) {
        return null;
      }
      const timer = setTimeout(expire, delayMs);
      function expire() {
        clearTrackedTimeout(timer);
        callback(...callbackArguments);
      }
      pendingTimeouts.set(timer, { delayMs, expire });
      return timer;
    },

    clearTimeout: clearTrackedTimeout,

    /** Clears the pending timeouts and ignores later ones. */
    stop() {
      isStopped = true;
      [...pendingTimeouts.keys()].forEach(clearTrackedTimeout);
    },

    /** Runs the pending timeouts that were set with exactly `delayMs`, and returns their count. */
    expireTimeouts(delayMs) {
      const timeouts = [...pendingTimeouts.values()].filter(
        (timeout) => timeout.delayMs === delayMs,
      );
      timeouts.forEach(({ expire }) => expire());
      return timeouts.length;
    },
  };
}
