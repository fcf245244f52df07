import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Photo, Row, Text } from '../ui';

/** A tile of a Grid. `photo` holds Photo props, and `badge` sits on the photo. */
export default function TileCard({ photo, badge, title, caption, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Card isFlush onPress={onPress} style={styles.tile}>
      <Photo {...photo} style={styles.photo} />
      <Row wraps gap="xs" style={styles.badge}>
        {badge}
      </Row>
      <Column style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  tile: { flexGrow: 1 },
  photo: { aspectRatio: 1.45 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  text: { padding: spacing.md },
});
