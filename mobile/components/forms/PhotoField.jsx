import { MAX_PHOTO_COUNT } from '@stoopside/domain/limits';
import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { usePhotoPicker } from '../../hooks/forms/usePhotoPicker';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { PhotoSourceSheet } from '../modals';
import { Column, FieldError, FieldLabel, Icon, IconCircle, Row, Touchable } from '../ui';

/**
 * Edits a form's `photos`: `{ fileName }` for a photo on the phone, `{ url }` for one on the server.
 * With `opensCamera` it opens the camera when it appears without a photo.
 */
export default function PhotoField({ control, label, maxCount = MAX_PHOTO_COUNT, opensCamera }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { photoFiles } = useDeviceServices();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const { value: photos, onChange } = field;
  const picker = usePhotoPicker({
    maxCount: maxCount - photos.length,
    opensCamera: opensCamera && photos.length === 0,
    onPick: (newPhotos) => onChange([...photos, ...newPhotos]),
  });

  return (
    <Column gap="sm">
      <FieldLabel
        label={label ?? t('photos.label')}
        detail={maxCount > 1 && t('photos.countOfMax', { photoCount: photos.length, maxCount })}
      />
      <Row wraps>
        {photos.map((photo, index) => (
          <View key={photo.fileName ?? photo.url}>
            <Image source={photo.url ?? photoFiles.getUri(photo.fileName)} style={styles.tile} />
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onChange(photos.filter((other) => other !== photo))}
              style={styles.remove}
            >
              <IconCircle icon="close" tone="scrim" size={26} />
            </Touchable>
          </View>
        ))}
        {photos.length < maxCount && (
          <Touchable
            aria-label={t('photos.add')}
            onPress={picker.openSheet}
            style={[styles.tile, styles.add, fieldState.invalid && styles.invalid]}
          >
            <Icon
              name="camera-plus-outline"
              size={28}
              color={fieldState.invalid ? 'danger' : 'primary'}
            />
          </Touchable>
        )}
      </Row>
      <FieldError message={fieldState.error && t('photos.required')} />
      <PhotoSourceSheet picker={picker} />
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  tile: { width: 90, height: 90, borderRadius: radii.input },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
});
