import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { uploadPhoto } from '../../services/api/media';

/**
 * Uploads the only photo of a form. `onUpload` receives the photo with its `url`, to store in the
 * form so that a retry does not upload it again. `uploadProgress` is null outside an upload.
 */
export function usePhotoUpload(onUpload) {
  const dispatch = useDispatch();
  const [uploadProgress, setUploadProgress] = useState(null);

  /** Resolves to the URL of `photo`, or rejects with an API error. */
  async function uploadPhotoOnce(photo) {
    if (photo.url) {
      return photo.url;
    }
    setUploadProgress(0);
    const upload = dispatch(uploadPhoto(photo.fileName, setUploadProgress));
    const url = await upload.finally(() => setUploadProgress(null));
    onUpload({ ...photo, url });
    return url;
  }

  return { uploadPhotoOnce, uploadProgress };
}
