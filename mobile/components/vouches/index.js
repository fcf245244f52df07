export { default as IntroductionCard } from './IntroductionCard';
export { default as VouchButton } from './VouchButton';
export { default as VouchOutcome } from './VouchOutcome';
export { default as VouchPendingView } from './VouchPendingView';
export { default as VouchReceivedView } from './VouchReceivedView';
export { default as VouchRequestDetails } from './VouchRequestDetails';
