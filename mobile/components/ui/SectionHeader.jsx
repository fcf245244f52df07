import { useStyles } from '../../hooks/useStyles';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** `action` is `{ label, onPress }`. */
export default function SectionHeader({ title, action }) {
  const styles = useStyles(createStyles);

  return (
    <Row isSpread wraps style={styles.header}>
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Button
          variant="text"
          isCompact
          accessibilityHint={title}
          style={styles.action}
          {...action}
        />
      )}
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  // The same height with and without the action's 44 pt target.
  header: {
    minHeight: 44,
    alignContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: 0 },
});
