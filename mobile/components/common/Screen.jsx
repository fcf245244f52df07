import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Column, Row, Text } from '../ui';
import BackButton from './BackButton';
import HeaderGradient from './HeaderGradient';
import ScreenFooter from './ScreenFooter';

// The header does not scroll, so at large text sizes it starts from a smaller style.
function getTitleVariant(isTab, isLargeText) {
  if (isLargeText) {
    return isTab ? 'rowTitle' : 'label';
  }
  return isTab ? 'title' : 'section';
}

/**
 * A fixed gradient header over a sheet, whose child is usually a ScreenScroll or a ScreenList.
 * `leading` is 'back', 'close', or null on a tab. `titleContent` replaces the title and subtitle,
 * `actions` are header IconButtons, and `headerContent` goes under the title row.
 */
export default function Screen({
  title,
  subtitle,
  titleContent,
  leading = 'back',
  actions,
  headerContent,
  footer,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.screen}>
      <HeaderGradient style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap="md" style={styles.titleRow}>
          {leading && <BackButton type={leading} />}
          <Column fills style={!leading && styles.tabTitle}>
            {titleContent ?? (
              <Text
                role="heading"
                variant={getTitleVariant(!leading, isLargeText)}
                color="onHeader"
              >
                {title}
              </Text>
            )}
            {subtitle ? (
              <Text variant="caption" color="onHeader" numberOfLines={isLargeText ? 1 : 2}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions && <Row>{actions}</Row>}
        </Row>
        {headerContent}
      </HeaderGradient>
      <View style={styles.sheet}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: radii.sheet },
  titleRow: {
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tabTitle: { paddingLeft: spacing.xs },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
});
