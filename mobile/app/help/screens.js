import CommunityRulesScreen from './CommunityRulesScreen';
import HelpScreen from './HelpScreen';
import PrivacyScreen from './PrivacyScreen';

export const HELP_SCREENS = [
  { name: 'Help', component: HelpScreen, path: 'help' },
  { name: 'CommunityRules', component: CommunityRulesScreen, path: 'rules' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
];
