import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ZoomablePhoto } from '../../components/common';
import { Badge, IconButton, Row } from '../../components/ui';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useStyles } from '../../hooks/useStyles';

export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { Pager } = useDeviceServices();
  const { photoUrls, initialIndex = 0 } = route.params;
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={styles.screen}>
      <Pager
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setPageIndex}
        style={styles.screen}
      >
        {photoUrls.map((url, index) => (
          <ZoomablePhoto
            key={url}
            url={url}
            label={t('photos.position', { number: index + 1, total: photoUrls.length })}
            isZoomed={isZoomed && index === pageIndex}
            onZoomChange={setIsZoomed}
          />
        ))}
      </Pager>
      <Row isSpread style={[styles.toolbar, { top: insets.top }]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="surface"
          onPress={navigation.goBack}
        />
        {photoUrls.length > 1 && (
          <Badge tone="scrim" label={`${pageIndex + 1} / ${photoUrls.length}`} />
        )}
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? t('photos.zoomOut') : t('photos.zoomIn')}
          variant="surface"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    marginTop: spacing.sm,
    pointerEvents: 'box-none',
  },
});
