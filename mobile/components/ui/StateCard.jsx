import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Button from './Button';
import Card from './Card';
import IllustratedMessage from './IllustratedMessage';

/**
 * The empty, error, gone and success states. `action` and `secondaryAction` are Button props, and
 * other props go to IllustratedMessage.
 */
export default function StateCard({ action, secondaryAction, children, ...messageProps }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Card aria-live="polite" style={[styles.card, !isLargeText && styles.widePadding]}>
      <IllustratedMessage size={132} {...messageProps} />
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
      {children}
    </Card>
  );
}

const createStyles = ({ spacing, radii }) => ({
  card: { borderRadius: radii.sheet },
  widePadding: { padding: spacing.xxl },
  action: { marginTop: spacing.xs },
});
