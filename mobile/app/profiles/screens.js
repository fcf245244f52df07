import { COMPOSER_OPTIONS } from '../screenOptions';
import ComposeIntroductionScreen from './ComposeIntroductionScreen';
import EditProfileScreen from './EditProfileScreen';
import IntroductionsScreen from './IntroductionsScreen';
import NeighborProfileScreen from './NeighborProfileScreen';
import SimilarNeighborsScreen from './SimilarNeighborsScreen';
import TimelineScreen from './TimelineScreen';
import VouchConfirmScreen from './VouchConfirmScreen';
import VouchWaitScreen from './VouchWaitScreen';

export const PROFILE_SCREENS = [
  { name: 'VouchWait', component: VouchWaitScreen, path: 'vouch-wait' },
  { name: 'VouchConfirm', component: VouchConfirmScreen, path: 'vouch/:token' },
  {
    name: 'ComposeIntroduction',
    component: ComposeIntroductionScreen,
    options: COMPOSER_OPTIONS,
  },
  { name: 'Introductions', component: IntroductionsScreen, path: 'introductions' },
  { name: 'NeighborProfile', component: NeighborProfileScreen, path: 'profiles/:profileId' },
  { name: 'SimilarNeighbors', component: SimilarNeighborsScreen, path: 'neighbors' },
  { name: 'Timeline', component: TimelineScreen, path: 'timeline' },
  { name: 'EditProfile', component: EditProfileScreen },
];
