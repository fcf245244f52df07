/**
 * Returns the loading, error and offline scenes of the screen that the scene `openScreen` opens.
 * `apiPaths` match the requests that fill that screen.
 */
export function createNetworkScenes(name, apiPaths, openScreen) {
  return {
    async [`${name}-loading`](tools) {
      await Promise.all(apiPaths.map(tools.holdRequests));
      await openScreen(tools);
    },

    async [`${name}-error`](tools) {
      await Promise.all(apiPaths.map(tools.failRequests));
      await openScreen(tools);
    },

    async [`${name}-offline`](tools) {
      await openScreen(tools);
      await tools.goOffline();
    },
  };
}
