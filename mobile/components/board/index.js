export { default as BoardTab } from './BoardTab';
export { default as CommunityTabBar } from './CommunityTabBar';
