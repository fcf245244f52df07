export { default as ActionSheet } from './ActionSheet';
export { default as BottomSheet } from './BottomSheet';
export { default as ChoiceSheet } from './ChoiceSheet';
export { default as MenuButton } from './MenuButton';
export { default as OverlayHost } from './OverlayHost';
export { default as PhotoSourceSheet } from './PhotoSourceSheet';
export { default as ToastProvider } from './ToastProvider';
