import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { Badge, Photo } from '../ui';

/** Fills its parent with swipeable photos, each of which opens full screen, or with `illustration`. */
export default function PhotoPager({ photoUrls, illustration, tintId }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { Pager } = useDeviceServices();
  const [pageIndex, setPageIndex] = useState(0);

  if (photoUrls.length === 0) {
    return <Photo illustration={illustration} tintId={tintId} style={styles.illustration} />;
  }
  return (
    <>
      <Pager onIndexChange={setPageIndex} style={styles.page}>
        {photoUrls.map((url, index) => (
          <Pressable
            key={url}
            role="button"
            aria-label={t('photos.open', { number: index + 1, total: photoUrls.length })}
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
            style={styles.page}
          >
            <Photo url={url} isFullSize tintId={tintId} style={styles.page} />
          </Pressable>
        ))}
      </Pager>
      {photoUrls.length > 1 && (
        <Badge
          tone="scrim"
          label={`${pageIndex + 1} / ${photoUrls.length}`}
          style={styles.counter}
        />
      )}
    </>
  );
}

const createStyles = ({ spacing, radii }) => ({
  page: { flex: 1 },
  // The padding keeps the illustration clear of the toolbar.
  illustration: { flex: 1, paddingTop: 64, paddingBottom: radii.sheet },
  counter: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.md },
});
