import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Button, IconButton } from '../ui';

/** At large text sizes it shows only its icon, so that the action bar stays one row high. */
export default function SecondaryBarButton(props) {
  const styles = useStyles(createStyles);

  return useIsLargeText() ? (
    <IconButton variant="secondary" size={52} {...props} />
  ) : (
    <Button variant="secondary" style={styles.button} {...props} />
  );
}

const createStyles = ({ spacing }) => ({ button: { paddingHorizontal: spacing.lg } });
