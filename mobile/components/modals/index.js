export { default as ActionSheet } from './ActionSheet';
export { default as BottomSheet } from './BottomSheet';
export { default as OverlayHost } from './OverlayHost';
export { default as PhotoSourceSheet } from './PhotoSourceSheet';
