import CodeCheckScreen from './CodeCheckScreen';
import EmailEntryScreen from './EmailEntryScreen';
import SessionLoadingScreen from './SessionLoadingScreen';
import WelcomeScreen from './WelcomeScreen';

export const SIGNED_OUT_SCREENS = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'EmailEntry', component: EmailEntryScreen },
  { name: 'CodeCheck', component: CodeCheckScreen },
];

export const LOADING_SCREENS = [{ name: 'SessionLoading', component: SessionLoadingScreen }];
