import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Avatar, Column, Icon, Row, Text } from '../ui';

/**
 * A member's avatar and name, which `title` replaces. `details` are joined into the caption, without
 * the falsy ones. `children` go under the caption, and `trailing` ends the row.
 */
export default function ProfileSummary({
  profile,
  title,
  details,
  hasChevron,
  trailing,
  children,
}) {
  const { formatName } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md" stacksOnLargeText>
      <Avatar profile={profile} size={48} />
      <Column fills>
        <Text variant="rowTitle">{title ?? formatName(profile)}</Text>
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {children}
      </Column>
      {trailing}
      {hasChevron && !isLargeText && <Icon name="chevron-right" color="textMuted" />}
    </Row>
  );
}
