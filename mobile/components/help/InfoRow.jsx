import { useStyles } from '../../hooks/useStyles';
import { Column, IconCircle, Row, Text } from '../ui';

/** A row of a CardList that explains one point. */
export default function InfoRow({ icon, tone, title, text }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" stacksOnLargeText style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column fills style={styles.text}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text color="textMuted">{text}</Text>
      </Column>
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  row: { alignItems: 'stretch', padding: spacing.lg },
  text: { gap: 2 },
});
