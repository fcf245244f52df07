import { messageBodySchema } from '@stoopside/domain/schemas/chats';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { submitItem } from '../../store/offlineQueueThunks';
import { getChatResourceKey } from '../../store/queuedMessages';
import { useDraftForm } from '../forms/useDraftForm';
import { usePhotoPicker } from '../forms/usePhotoPicker';

const EMPTY_VALUES = { body: '', photos: [] };
const formSchema = z.object({ body: messageBodySchema });

const hasContent = ({ body, photos }) => body.trim() !== '' || photos.length > 0;

export function useMessageComposer({ chatId, listingId, draftKey, onSent }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { form, getDraftValues, discardDraft } = useDraftForm(formSchema, EMPTY_VALUES, draftKey);
  const [body, photos] = useWatch({ control: form.control, name: ['body', 'photos'] });
  const setPhotos = (newPhotos) => form.setValue('photos', newPhotos);
  const photoPicker = usePhotoPicker({ maxCount: 1, onPick: setPhotos });

  function enqueueMessage() {
    // Read again after validation, so that the second tap of a double tap finds the form empty.
    const values = getDraftValues();
    if (!hasContent(values)) {
      return;
    }
    const id = randomUUID();
    const text = values.body.trim();
    discardDraft();
    dispatch(
      submitItem({
        id,
        endpointName: 'sendMessage',
        resourceKey: getChatResourceKey(chatId),
        label: text || t('chats.photo'),
        payload: { id, chatId, listingId, body: text },
        photos: values.photos,
        draft: { key: draftKey, values, route: { name: 'ChatThread', params: { chatId } } },
      }),
    );
    onSent();
  }

  return {
    control: form.control,
    photo: photos[0],
    photoPicker,
    canSend: hasContent({ body, photos }),
    removePhoto: () => setPhotos([]),
    sendMessage: form.handleSubmit(enqueueMessage),
  };
}
