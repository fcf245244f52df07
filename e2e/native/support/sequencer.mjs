import DefaultSequencer from '@jest/test-sequencer';

/**
 * Starts one file of each preset first. Each preset has its own transform cache, and two workers
 * that start on the same empty cache would both transform every module.
 */
export default class PresetSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const isFirstOfPreset = (test) =>
      test === sortedTests.find(({ context }) => context === test.context);
    return [...new Set([...sortedTests.filter(isFirstOfPreset), ...sortedTests])];
  }
}
