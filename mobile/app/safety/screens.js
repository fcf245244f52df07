import { COMPOSER_OPTIONS } from '../screenOptions';
import BlockedProfilesScreen from './BlockedProfilesScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import ModerationQueueScreen from './ModerationQueueScreen';
import ReportDetailScreen from './ReportDetailScreen';
import ReportScreen from './ReportScreen';
import SuspendedScreen from './SuspendedScreen';

export const SAFETY_SCREENS = [
  { name: 'Report', component: ReportScreen, options: COMPOSER_OPTIONS },
  { name: 'BlockedProfiles', component: BlockedProfilesScreen, path: 'blocks' },
  { name: 'ModerationQueue', component: ModerationQueueScreen, path: 'moderation' },
  { name: 'ReportDetail', component: ReportDetailScreen, path: 'moderation/reports/:reportId' },
];

export const ACCOUNT_SCREENS = [
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
];

export const SUSPENDED_SCREENS = [{ name: 'Suspended', component: SuspendedScreen }];
