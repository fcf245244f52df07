import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useMessageComposer } from '../../hooks/useMessageComposer';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { PhotoSourceSheet } from '../modals';
import { FieldError, IconButton, Row } from '../ui';
import Attachment from './Attachment';

/** Holds the typed text, so that a keystroke re-renders nothing else. Props go to useMessageComposer. */
export default function MessageComposer(props) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { photoFiles } = useDeviceServices();
  const { control, photo, photoPicker, canSend, removePhoto, sendMessage } =
    useMessageComposer(props);
  const { field, fieldState } = useController({ control, name: 'body' });

  return (
    <>
      {photo && (
        <Attachment removeLabel={t('chats.composer.removePhoto')} onRemove={removePhoto}>
          <Image source={photoFiles.getUri(photo.fileName)} style={styles.photo} />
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
        <TextInput
          multiline
          aria-label={t('chats.composer.label')}
          placeholder={t('chats.composer.label')}
          placeholderTextColor={colors.textMuted}
          value={field.value}
          onChangeText={field.onChange}
          autoCapitalize="sentences"
          autoComplete="off"
          keyboardType="default"
          returnKeyType="default"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.primary}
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

const createStyles = ({ colors, spacing, radii, typography }) => ({
  photo: { width: 72, height: 72, borderRadius: radii.input },
  controls: { alignItems: 'flex-end' },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    color: colors.text,
  },
});
