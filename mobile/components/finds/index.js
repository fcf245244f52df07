export { default as DuplicateFindPrompt } from './DuplicateFindPrompt';
export { default as FindCornerField } from './FindCornerField';
export { default as FindDetail } from './FindDetail';
export { default as FindsTab } from './FindsTab';
export { default as GoneFindNotice } from './GoneFindNotice';
