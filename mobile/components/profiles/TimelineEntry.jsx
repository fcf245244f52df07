import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { Column, IconCircle, Text } from '../ui';
import Quote from './Quote';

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

function ItemLine({ verb, title }) {
  const { t } = useTranslation();

  return (
    <Text>
      {verb} <Text variant="label">{title ?? t('profiles.timeline.unnamedReturn')}</Text>
    </Text>
  );
}

/** With `hasConnector` a line leads down to the next entry. */
export default function TimelineEntry({ entry, hasConnector }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatName } = useFormatters();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { given, received, otherProfile, thankYou, completedAt } = entry;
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
        {given && (
          <ItemLine
            verb={given.isLoan ? t('profiles.timeline.lent') : t('profiles.timeline.gave')}
            title={given.title}
          />
        )}
        {received && (
          <ItemLine
            verb={
              received.isLoan ? t('profiles.timeline.borrowed') : t('profiles.timeline.received')
            }
            title={received.title}
          />
        )}
        <Text variant="caption" color="textMuted">
          {t(`profiles.timeline.${direction}`, { name: formatName(otherProfile) })} · {date}
        </Text>
        {thankYou ? <Quote text={thankYou} style={styles.thankYou} /> : null}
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
  thankYou: { marginTop: spacing.sm },
});
