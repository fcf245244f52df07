import { useEffect, useState } from 'react';

/**
 * Sets the form's `spottedAt` whenever a photo is added, and returns whether that has happened.
 * A new first photo also clears `draftCorner`, since the member may be somewhere else by now.
 */
export function useFindCapture(form, draftCorner) {
  const [hasNewPhoto, setHasNewPhoto] = useState(false);

  useEffect(() => {
    let photoCount = form.getValues('photos').length;
    return form.subscribe({
      formState: { values: true },
      callback({ values: { photos, corner } }) {
        const isPhotoAdded = photos.length > photoCount;
        const isFirstPhoto = photoCount === 0;
        photoCount = photos.length;
        if (!isPhotoAdded) {
          return;
        }
        const isDraftCorner = corner?.lat === draftCorner?.lat && corner?.lng === draftCorner?.lng;
        if (isFirstPhoto && isDraftCorner) {
          form.setValue('corner', null);
        }
        form.setValue('spottedAt', new Date(Date.now()).toISOString());
        setHasNewPhoto(true);
      },
    });
  }, [form, draftCorner]);

  return hasNewPhoto;
}
