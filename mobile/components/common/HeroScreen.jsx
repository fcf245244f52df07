import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { Row } from '../ui';
import BackButton from './BackButton';
import FormScrollView from './FormScrollView';
import HeaderGradient from './HeaderGradient';
import ScreenContent from './ScreenContent';
import ScreenFooter from './ScreenFooter';

/** A screen with a tall gradient header, `hero`, that scrolls away with the content. */
export default function HeroScreen({
  hero,
  leading = 'back',
  actions,
  footer,
  onRefresh,
  scrollRef,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <View style={[styles.body, { paddingTop: insets.top }]}>
        <HeaderGradient locations={[0, 0.55]} style={styles.gradient} />
        {leading && (
          <Row isSpread style={styles.toolbar}>
            <BackButton type={leading} />
            <Row>{actions}</Row>
          </Row>
        )}
        <FormScrollView
          ref={scrollRef}
          onRefresh={onRefresh}
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.hero, !leading && styles.heroWithoutToolbar]}>{hero}</View>
          <ScreenContent style={styles.sheet}>{children}</ScreenContent>
          <View style={styles.overscrollCover} />
        </FormScrollView>
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  gradient: { position: 'absolute', inset: 0 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  scroll: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  scrollContent: { flexGrow: 1 },
  hero: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  heroWithoutToolbar: { paddingTop: spacing.md },
  sheet: {
    flexGrow: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  // A solid shadow under the sheet hides the gradient while iOS bounces at the end of the content.
  overscrollCover: {
    height: 1,
    marginTop: -1,
    backgroundColor: colors.background,
    boxShadow: `0 300px 0 300px ${colors.background}`,
  },
});
