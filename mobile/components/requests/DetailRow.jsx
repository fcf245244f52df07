import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, IconCircle, Row, Text } from '../ui';

export default function DetailRow({ icon, tone, label, value }) {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md">
      {!isLargeText && <IconCircle icon={icon} tone={tone} size={40} />}
      <Column fills>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label" selectable>
          {value}
        </Text>
      </Column>
    </Row>
  );
}
