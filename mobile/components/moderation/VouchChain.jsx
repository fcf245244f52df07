import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from '../../hooks/useStyles';
import { MONTH_FORMAT } from '../../utils/dateFormats';
import { Avatar, Badge, Card, Column, Icon, Row, Text } from '../ui';

/** `chain` starts with the reported member. Each later entry vouched for the one before it. */
export default function VouchChain({ chain }) {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormatters();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      {chain.map(({ profile, joinedAt, isSuspended, reportCount }, index) => (
        <Fragment key={profile.id}>
          {index > 0 && (
            <Row gap="md">
              <Icon name="arrow-down" size={18} color="primary" style={styles.arrow} />
              <Text variant="captionStrong" color="primary">
                {t('moderation.vouchedBy')}
              </Text>
            </Row>
          )}
          <Row gap="md" stacksOnLargeText>
            <Avatar profile={profile} />
            <Column fills>
              <Row wraps>
                <Text variant="rowTitle" style={styles.name}>
                  {formatName(profile)}
                </Text>
                {isSuspended && (
                  <Badge tone="danger" label={t('moderation.actions.suspend.done')} />
                )}
              </Row>
              <Text variant="caption" color="textMuted">
                {t('moderation.memberRecord', {
                  count: reportCount,
                  date: formatDate(joinedAt, MONTH_FORMAT),
                })}
              </Text>
            </Column>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm },
  // As wide as an avatar, so that the arrow is centered under it.
  arrow: { width: 44, textAlign: 'center' },
  name: { flexShrink: 1 },
});
