import ChatThreadScreen from './ChatThreadScreen';
import NotificationsScreen from './NotificationsScreen';

export const CHAT_SCREENS = [
  { name: 'ChatThread', component: ChatThreadScreen, path: 'chats/:chatId' },
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
];
