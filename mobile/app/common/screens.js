import OutboxScreen from './OutboxScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

export const COMMON_SCREENS = [
  { name: 'Outbox', component: OutboxScreen, path: 'outbox' },
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: { animation: 'fade' } },
];
