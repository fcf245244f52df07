import { LOADING_SCREENS, SIGNED_OUT_SCREENS } from './auth/screens';
import { CHAT_SCREENS } from './chats/screens';
import { COMMON_SCREENS } from './common/screens';
import { EVENT_SCREENS } from './events/screens';
import { FIND_SCREENS } from './finds/screens';
import { HELP_SCREENS } from './help/screens';
import { LISTING_SCREENS } from './listings/screens';
import { ONBOARDING_SCREENS } from './onboarding/screens';
import { ORGANIZATION_SCREENS } from './organizations/screens';
import { PROFILE_SCREENS } from './profiles/screens';
import { ACCOUNT_SCREENS, SAFETY_SCREENS, SUSPENDED_SCREENS } from './safety/screens';
import { SEARCH_SCREENS } from './search/screens';
import { SETTINGS_SCREENS } from './settings/screens';
import TabNavigator from './tabs/TabNavigator';

/**
 * The screens of each session phase; the first one is where the phase starts.
 * A screen is `{ name, component, path?, options? }`, and a link or push opens it by `path`.
 */
export const SCREENS_BY_PHASE = {
  signedOut: [...SIGNED_OUT_SCREENS, ...HELP_SCREENS],
  loading: LOADING_SCREENS,
  onboarding: [...ONBOARDING_SCREENS, ...ACCOUNT_SCREENS, ...HELP_SCREENS],
  suspended: [...SUSPENDED_SCREENS, ...ACCOUNT_SCREENS, ...HELP_SCREENS],
  member: [
    { name: 'Tabs', component: TabNavigator },
    ...ACCOUNT_SCREENS,
    ...CHAT_SCREENS,
    ...COMMON_SCREENS,
    ...EVENT_SCREENS,
    ...FIND_SCREENS,
    ...HELP_SCREENS,
    ...LISTING_SCREENS,
    ...ORGANIZATION_SCREENS,
    ...PROFILE_SCREENS,
    ...SAFETY_SCREENS,
    ...SEARCH_SCREENS,
    ...SETTINGS_SCREENS,
  ],
};
