import { Card, Column, Illustration, Row, Text } from '../ui';

/** The empty state of one section, where a StateCard would fill the screen. */
export default function EmptySection({ illustration, message }) {
  return (
    <Card>
      <Row gap="md" stacksOnLargeText>
        <Illustration name={illustration} size={40} />
        <Column fills>
          <Text color="textMuted">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
