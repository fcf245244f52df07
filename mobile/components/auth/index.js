export { CODE_LENGTH, default as CodeInput } from './CodeInput';
export { default as PreviewListingSheet } from './PreviewListingSheet';
export { default as WelcomeHero } from './WelcomeHero';
