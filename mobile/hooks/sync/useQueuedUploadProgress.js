import { useSelector } from 'react-redux';

/** Returns from 0 to 1 while the offline queue is uploading photos for `resourceKey`, and else null. */
export function useQueuedUploadProgress(resourceKey) {
  return useSelector(({ offlineQueue }) => {
    const item = offlineQueue.find((queuedItem) => queuedItem.resourceKey === resourceKey);
    const isUploading = item?.status === 'sending' && item.photos.some(({ url }) => !url);
    return isUploading ? (item.uploadProgress ?? 0) : null;
  });
}
