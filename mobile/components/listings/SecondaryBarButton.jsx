import { useWindowDimensions } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Button, IconButton } from '../ui';

const MIN_WIDTH_FOR_LABEL = 350;

/** On a narrow screen or with larger text it shows only its icon, so that the action bar stays one row high. */
export default function SecondaryBarButton(props) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton variant="secondary" size={52} {...props} />
  ) : (
    <Button variant="secondary" style={styles.button} {...props} />
  );
}

const createStyles = ({ spacing }) => ({ button: { paddingHorizontal: spacing.lg } });
