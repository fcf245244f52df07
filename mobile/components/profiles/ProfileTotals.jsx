import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Row, Text } from '../ui';

/** `profile` is the response of GET /profiles/:id. Each tile shows a dash until it has loaded. */
export default function ProfileTotals({ profile, isOnHeader }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { givenCount, receivedCount, neighborCount } = profile ?? {};
  const totals = { given: givenCount, received: receivedCount, neighbors: neighborCount };
  const tiles = Object.entries(totals).map(([key, count]) => ({
    label: t(`profiles.totals.${key}`, { count: count ?? 0 }),
    count: count ?? '–',
  }));
  const tileStyle = [
    styles.tile,
    isLargeText ? styles.wide : styles.narrow,
    isOnHeader && styles.onHeader,
  ];

  return (
    <Row stacksOnLargeText>
      {tiles.map(({ label, count }) => (
        <View key={label} accessible aria-label={`${count} ${label}`} style={tileStyle}>
          <Text role="none" variant="section" color={isOnHeader ? 'onHeader' : 'text'}>
            {count}
          </Text>
          <Text variant="caption" color={isOnHeader ? 'onHeader' : 'textMuted'}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  narrow: { flex: 1 },
  wide: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  onHeader: { backgroundColor: colors.headerTile },
});
