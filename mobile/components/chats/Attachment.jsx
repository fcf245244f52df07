import { useStyles } from '../../hooks/useStyles';
import { IconButton, Row } from '../ui';

/** A photo or a listing that the next message will carry. */
export default function Attachment({ removeLabel, onRemove, children }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" style={styles.attachment}>
      {children}
      <IconButton icon="close" label={removeLabel} onPress={onRemove} />
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  attachment: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.background },
});
