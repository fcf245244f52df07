import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { usePhotoPicker } from '../../hooks/forms/usePhotoPicker';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { PhotoSourceSheet } from '../modals';
import { Avatar, Button, Card, Column, Row } from '../ui';

const AVATAR_SIZE = 88;

export default function AvatarField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { photoFiles } = useDeviceServices();
  const me = useMe();
  const { field } = useController({ control, name: 'avatar' });
  const { value: avatar, onChange } = field;
  const picker = usePhotoPicker({ maxCount: 1, onPick: ([photo]) => onChange(photo) });

  return (
    <Card>
      <Row gap="lg" stacksOnLargeText>
        {avatar?.fileName ? (
          <Image source={photoFiles.getUri(avatar.fileName)} style={styles.avatar} />
        ) : (
          <Avatar
            profile={{ ...me, avatarUrl: avatar?.url }}
            size={AVATAR_SIZE}
            style={styles.avatar}
          />
        )}
        <Column fills>
          <Button
            icon="camera-plus-outline"
            variant="secondary"
            isCompact
            label={avatar ? t('profiles.edit.changePhoto') : t('photos.add')}
            onPress={picker.openSheet}
          />
          {avatar && (
            <Button
              variant="text"
              isCompact
              label={t('profiles.edit.removePhoto')}
              onPress={() => onChange(null)}
            />
          )}
        </Column>
      </Row>
      <PhotoSourceSheet picker={picker} />
    </Card>
  );
}

const createStyles = ({ radii }) => ({
  avatar: {
    alignSelf: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.round,
  },
});
