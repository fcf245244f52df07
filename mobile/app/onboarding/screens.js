import OnboardingScreen from './OnboardingScreen';

export const ONBOARDING_SCREENS = [{ name: 'Onboarding', component: OnboardingScreen }];
