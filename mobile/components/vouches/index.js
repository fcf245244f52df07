export { default as IntroductionCard } from './IntroductionCard';
