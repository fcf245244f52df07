import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useMessageComposer } from '../../hooks/chats/useMessageComposer';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { PhotoSourceSheet } from '../modals';
import { Column, FieldError, IconButton, Row, Text, ThemedTextInput } from '../ui';
import Attachment from './Attachment';

/** Holds the typed text, so that a keystroke re-renders nothing else. */
export default function MessageComposer({ placeholder, ...composerOptions }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { photoFiles } = useDeviceServices();
  const { control, photo, photoPicker, canSend, removePhoto, sendMessage } =
    useMessageComposer(composerOptions);
  const { field, fieldState } = useController({ control, name: 'body' });

  return (
    <>
      {photo && (
        <Attachment removeLabel={t('chats.composer.removePhoto')} onRemove={removePhoto}>
          <Image source={photoFiles.getUri(photo.fileName)} style={styles.photo} />
          <Column fills>
            <Text variant="label">{t('chats.photo')}</Text>
          </Column>
        </Attachment>
      )}
      <FieldError message={fieldState.error?.message} />
      <Row style={styles.controls}>
        <IconButton
          icon="camera-outline"
          variant="secondary"
          label={t('photos.add')}
          onPress={photoPicker.openSheet}
        />
        <ThemedTextInput
          multiline
          aria-label={t('chats.composer.label')}
          placeholder={placeholder}
          value={field.value}
          onChangeText={field.onChange}
          autoCapitalize="sentences"
          autoComplete="off"
          keyboardType="default"
          returnKeyType="default"
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chats.composer.send')}
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
      <PhotoSourceSheet picker={photoPicker} />
    </>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  photo: { width: 52, height: 52, borderRadius: radii.input },
  controls: { alignItems: 'flex-end' },
  input: {
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
});
