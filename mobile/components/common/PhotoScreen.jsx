import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { Row } from '../ui';
import BackButton from './BackButton';
import HeaderGradient from './HeaderGradient';
import PhotoPager from './PhotoPager';
import PullToRefresh from './PullToRefresh';
import ScreenContent from './ScreenContent';
import ScreenFooter from './ScreenFooter';

const TOOLBAR_HEIGHT = 60;

/** A detail screen under a photo pager. `actions` are IconButtons of the 'surface' variant. */
export default function PhotoScreen({
  photoUrls,
  illustration,
  tintId,
  actions,
  footer,
  onRefresh,
  children,
}) {
  const { colors, radii } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const photoHeight = Math.min(width, height * 0.43);

  function handleScroll({ nativeEvent }) {
    setIsPhotoHidden(
      nativeEvent.contentOffset.y > photoHeight - radii.sheet - insets.top - TOOLBAR_HEIGHT,
    );
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={32}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        <View style={{ height: photoHeight }}>
          <PhotoPager
            key={photoUrls.join()}
            photoUrls={photoUrls}
            illustration={illustration}
            tintId={tintId}
          />
        </View>
        <ScreenContent style={styles.sheet}>{children}</ScreenContent>
      </ScrollView>
      {isPhotoHidden ? (
        <HeaderGradient style={[styles.topCover, { height: insets.top + TOOLBAR_HEIGHT }]} />
      ) : (
        <LinearGradient
          colors={[colors.statusBarScrim, colors.statusBarScrimEnd]}
          style={[styles.topCover, { height: insets.top * 1.5 }]}
        />
      )}
      {isFocused && !isPhotoHidden && <StatusBar style="dark" />}
      <Row isSpread style={[styles.toolbar, { top: insets.top }]}>
        <BackButton variant="surface" />
        <Row>{actions}</Row>
      </Row>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  topCover: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TOOLBAR_HEIGHT,
    pointerEvents: 'box-none',
  },
});
