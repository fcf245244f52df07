import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { Icon, Text, Touchable } from '../ui';

/** The app's name, over a button that shows the member's corner and browse radius. */
export default function HomeTitle({ onChangeRadius }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatDistance } = useFormatters();
  const me = useMe();
  const corner = me.homeLabel || t('deck.home.defaultCorner');
  const radius = formatDistance(me.browseRadiusM);

  return (
    <>
      <Text role="heading" variant={isLargeText ? 'rowTitle' : 'title'} color="onHeader">
        {t('common.appName')}
      </Text>
      <Touchable
        aria-label={t('deck.home.area', { corner, radius })}
        accessibilityHint={t('deck.home.areaHint')}
        onPress={() => onChangeRadius()}
        style={styles.area}
      >
        <Icon name="map-marker" size={16} color="onHeader" />
        <Text variant="caption" color="onHeader" numberOfLines={1} style={styles.corner}>
          {corner}
        </Text>
        <Text variant="captionStrong" color="onHeader" style={styles.radius}>
          {`· ${radius}`}
        </Text>
        <Icon name="chevron-down" size={18} color="onHeader" />
      </Touchable>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  // The negative margin gives the one line of text a full-size target without a taller header.
  area: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  corner: { flexShrink: 1 },
  radius: { flexShrink: 0 },
});
