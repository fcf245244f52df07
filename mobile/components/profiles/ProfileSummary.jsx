import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Avatar, Column, Icon, Row, Text } from '../ui';

/** A member's avatar and name. `details` are joined into the caption; falsy ones are skipped. */
export default function ProfileSummary({ profile, details, hasChevron, children }) {
  const { formatName } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md" stacksOnLargeText>
      <Avatar profile={profile} size={48} />
      <Column fills>
        <Text variant="rowTitle">{formatName(profile)}</Text>
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {children}
      </Column>
      {hasChevron && !isLargeText && <Icon name="chevron-right" color="textMuted" />}
    </Row>
  );
}
