import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { Column, Photo, ProgressBar, Touchable } from '../ui';

export default function MessagePhoto({ message: { id, photoUrl, queueItem }, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { photoFiles } = useDeviceServices();

  if (queueItem) {
    return (
      <Column gap="xs">
        <Image
          accessibilityLabel={t('chats.photo')}
          source={photoFiles.getUri(queueItem.photos[0].fileName)}
          style={styles.photo}
        />
        {queueItem.status === 'sending' && (
          <ProgressBar
            fraction={queueItem.uploadProgress ?? 0}
            label={t('chats.message.sending')}
          />
        )}
      </Column>
    );
  }
  return (
    <Touchable
      aria-label={t('chats.message.openPhoto')}
      accessibilityActions={[{ name: 'showOptions', label: t('chats.message.options') }]}
      onAccessibilityAction={onSelect}
      pressedScale={0.98}
      onPress={() => navigation.navigate('PhotoViewer', { photoUrls: [photoUrl] })}
      onLongPress={onSelect}
    >
      <Photo url={photoUrl} tintId={id} style={styles.photo} />
    </Touchable>
  );
}

const createStyles = ({ radii }) => ({
  photo: { width: 216, height: 216, borderRadius: radii.card },
});
