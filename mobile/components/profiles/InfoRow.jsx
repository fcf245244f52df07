import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, IconCircle, Row, Text } from '../ui';

/** One fact inside a Card. */
export default function InfoRow({ icon, tone, title, detail }) {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md">
      {!isLargeText && <IconCircle icon={icon} tone={tone} />}
      <Column fills>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
