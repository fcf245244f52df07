import { screen, waitFor } from '@testing-library/react-native';

/** Returns the route names in the navigation stack, bottom first. */
export function listOpenScreens() {
  // A native screen's id is its route's key, which starts with the route's name.
  return screen.container
    .queryAll(({ props }) => Boolean(props.screenId))
    .map(({ props }) => props.screenId.split('-')[0]);
}

/** Waits until the route `screenName` is on top and shows no loading state. */
export function waitForLoadedScreen(screenName) {
  return waitFor(() => {
    expect(listOpenScreens().at(-1)).toBe(screenName);
    expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0);
  });
}
