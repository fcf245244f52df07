const FRAME_INTERVAL_MS = 16;

// The preset schedules frames without a delay, so one animation would occupy a whole core.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

// The preset's version is a mock function, which records React's calls for every component.
performance.now = Date.now;

// Jest raises this to 100, and in development every element and worklet captures a stack trace.
Error.stackTraceLimit = 10;
