import { CommonActions, getStateFromPath, StackActions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { SCREENS_BY_PHASE } from './screensByPhase';

const TAB_PATHS = {
  Home: 'home',
  Community: 'community/:tab?',
  Chats: 'chats',
  Profile: 'profile',
};

const linkedScreens = SCREENS_BY_PHASE.member.filter(({ path }) => path);
const PATH_CONFIG = {
  screens: {
    ...TAB_PATHS,
    ...Object.fromEntries(linkedScreens.map(({ name, path }) => [name, path])),
  },
};

/** Opens the screen at `path` on top of the current one. An unknown path does nothing. */
export function navigateToPath(navigationRef, path) {
  const { name, params } = getStateFromPath(path, PATH_CONFIG)?.routes[0] ?? {};
  const currentRoute = navigationRef.getCurrentRoute();
  if (!name || (currentRoute.name === name && shallowEqual(currentRoute.params, params))) {
    return;
  }
  navigationRef.dispatch(
    name in TAB_PATHS
      ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
      : StackActions.push(name, params),
  );
}
