export { default as FloatingTabBar } from './FloatingTabBar';
