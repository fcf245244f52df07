import { useStyles } from '../../hooks/useStyles';
import Button from './Button';
import Card from './Card';
import Photo from './Photo';
import Text from './Text';

/** The empty, error and gone states. `action` and `secondaryAction` are Button props. */
export default function StateCard({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <Photo illustration={illustration} tintId={illustration} style={styles.illustration} />
      <Text variant="section" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
      {children}
    </Card>
  );
}

const createStyles = ({ spacing, radii }) => ({
  card: { padding: spacing.xxl, borderRadius: radii.sheet },
  illustration: {
    alignSelf: 'center',
    width: 132,
    height: 132,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
  },
});
