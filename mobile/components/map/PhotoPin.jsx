import { getThumbnailUrl } from '@stoopside/domain/media';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { getTint } from '../../styles/theme';
import { IconCircle } from '../ui';
import PinFrame from './PinFrame';

export default function PhotoPin({ find, isSelected, onLoad }) {
  const styles = useStyles(createStyles);
  const [photoUrl] = find.photoUrls;

  return (
    <PinFrame
      style={[styles.pin, isSelected && styles.selected, { backgroundColor: getTint(find.id) }]}
    >
      <Image
        source={find.isQueued ? photoUrl : getThumbnailUrl(photoUrl)}
        cachePolicy="memory-disk"
        onDisplay={onLoad}
        style={styles.photo}
      />
      {find.isQueued && (
        <View style={styles.waitingIcon}>
          <IconCircle icon="clock-outline" tone="accent" size={22} />
        </View>
      )}
    </PinFrame>
  );
}

const createStyles = ({ colors, radii }) => ({
  pin: { width: 50, height: 50, borderRadius: radii.input + 3 },
  selected: { width: 60, height: 60, borderColor: colors.primary },
  photo: { width: '100%', height: '100%', borderRadius: radii.input, pointerEvents: 'none' },
  waitingIcon: { position: 'absolute', top: -8, right: -8 },
});
