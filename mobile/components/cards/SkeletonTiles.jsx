import { useStyles } from '../../hooks/useStyles';
import { Card, Grid, Skeleton } from '../ui';

export default function SkeletonTiles({ count = 4 }) {
  const styles = useStyles(createStyles);

  return (
    <Grid>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <Skeleton height={104} />
          <Skeleton width="80%" />
          <Skeleton width="50%" />
        </Card>
      ))}
    </Grid>
  );
}

const createStyles = ({ spacing }) => ({ tile: { gap: spacing.sm, padding: spacing.md } });
