import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Button } from '../ui';

/** One of a pair of equally wide buttons in a Row with `stacksOnLargeText`. */
export default function CardButton({ variant = 'secondary', ...props }) {
  const styles = useStyles(createStyles);
  const isStacked = useIsLargeText();

  return <Button isCompact variant={variant} style={!isStacked && styles.equalWidth} {...props} />;
}

const createStyles = () => ({ equalWidth: { flex: 1 } });
