import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { uploadPhoto } from '../../services/api/media';

/** Uploads the only photo of a form. `uploadProgress` is from 0 to 1, and null outside an upload. */
export function usePhotoUpload() {
  const dispatch = useDispatch();
  const [uploadProgress, setUploadProgress] = useState(null);
  // Not part of the draft, which can outlive an upload that the server deletes as unused.
  const [urlByFileName, setUrlByFileName] = useState({});

  /** Resolves to the URL of `photo`, or rejects with an API error. */
  async function uploadPhotoOnce(photo) {
    const knownUrl = photo.url ?? urlByFileName[photo.fileName];
    if (knownUrl) {
      return knownUrl;
    }
    setUploadProgress(0);
    const upload = dispatch(uploadPhoto(photo.fileName, setUploadProgress));
    const url = await upload.finally(() => setUploadProgress(null));
    setUrlByFileName({ [photo.fileName]: url });
    return url;
  }

  return { uploadPhotoOnce, uploadProgress };
}
