/** Follows the system clock at an offset, until `freezeAt` stops it. */
export function createMovableClock() {
  let frozenTime = null;
  let offsetMs = 0;

  return {
    now: () => new Date((frozenTime ?? Date.now()) + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    freezeAt(date) {
      frozenTime = new Date(date).getTime();
      offsetMs = 0;
    },
    reset() {
      frozenTime = null;
      offsetMs = 0;
    },
  };
}
