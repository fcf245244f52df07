import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { Column, IconCircle, Quote, Text } from '../ui';

const MARKER_BY_DIRECTION = {
  to: { icon: 'arrow-top-right', tone: 'primary' },
  from: { icon: 'arrow-bottom-left', tone: 'accent' },
  tradedWith: { icon: 'swap-horizontal', tone: 'neutral' },
};

function getDirection({ given, received }) {
  if (given && received) {
    return 'tradedWith';
  }
  return given ? 'to' : 'from';
}

/** Lists `{ verbKey, title }` for each side of the exchange. A side that only the terms describe has no title. */
function listSides({ given, received }) {
  const isTrade = given && received;
  if (isTrade && !given.title) {
    return [{ verbKey: received.isLoan ? 'borrowed' : 'tradedFor', title: received.title }];
  }
  if (isTrade && !received.title) {
    return [{ verbKey: given.isLoan ? 'lent' : 'traded', title: given.title }];
  }
  return [
    given && { verbKey: given.isLoan ? 'lent' : 'gave', title: given.title },
    received && { verbKey: received.isLoan ? 'borrowed' : 'received', title: received.title },
  ].filter(Boolean);
}

/** With `hasConnector` a line leads down to the next entry. */
export default function TimelineEntry({ entry, hasConnector }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatName } = useFormatters();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { otherProfile, terms, thankYou, completedAt } = entry;
  const direction = getDirection(entry);
  const date = isSameYear(completedAt, now)
    ? formatDate(completedAt)
    : formatDate(completedAt, { dateStyle: 'medium' });

  return (
    <View style={styles.entry}>
      {!isLargeText && (
        <View style={styles.marker}>
          <IconCircle {...MARKER_BY_DIRECTION[direction]} />
          {hasConnector && <View style={styles.connector} />}
        </View>
      )}
      <Column fills>
        {listSides(entry).map(({ verbKey, title }) => (
          <Text key={verbKey}>
            {t(`profiles.timeline.${verbKey}`)} <Text variant="label">{title}</Text>
          </Text>
        ))}
        <Text variant="caption" color="textMuted">
          {t(`profiles.timeline.${direction}`, { name: formatName(otherProfile) })} · {date}
        </Text>
        {terms ? <Quote text={terms} style={styles.quote} /> : null}
        {thankYou ? <Quote text={thankYou} style={styles.quote} /> : null}
      </Column>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center', gap: spacing.xs },
  connector: {
    flexGrow: 1,
    width: 2,
    marginBottom: -spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  quote: { marginTop: spacing.sm },
});
