export { default as CornerPicker } from './CornerPicker';
