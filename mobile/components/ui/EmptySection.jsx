import Card from './Card';
import Column from './Column';
import Illustration from './Illustration';
import Row from './Row';
import Text from './Text';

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
