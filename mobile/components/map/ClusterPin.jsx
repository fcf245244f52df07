import { useStyles } from '../../hooks/useStyles';
import { Text } from '../ui';
import PinFrame from './PinFrame';

export default function ClusterPin({ count }) {
  const styles = useStyles(createStyles);

  return (
    <PinFrame style={styles.pin}>
      <Text variant="label" color="onHeader">
        {count}
      </Text>
    </PinFrame>
  );
}

const createStyles = ({ colors, spacing }) => ({
  pin: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.headerEnd,
  },
});
