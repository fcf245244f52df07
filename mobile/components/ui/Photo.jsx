import { getThumbnailUrl } from '@stoopside/domain/media';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { getTint } from '../../styles/theme';
import Illustration from './Illustration';

/**
 * Shows the thumbnail of `url` (the photo itself with `isFullSize`), or `illustration` without a URL.
 * The background is the tint of `tintId`. `style` gives the size and the corner radius.
 */
export default function Photo({ url, isFullSize, illustration, tintId = '', style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.frame, { backgroundColor: getTint(tintId) }, style]}>
      {url ? (
        <Image
          source={isFullSize ? url : getThumbnailUrl(url)}
          placeholder={isFullSize ? { uri: getThumbnailUrl(url) } : undefined}
          placeholderContentFit="cover"
          recyclingKey={url}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        illustration && <Illustration name={illustration} size="55%" />
      )}
      {children}
    </View>
  );
}

const createStyles = () => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
