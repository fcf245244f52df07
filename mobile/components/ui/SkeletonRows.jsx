import { useStyles } from '../../hooks/useStyles';
import Card from './Card';
import Column from './Column';
import Skeleton from './Skeleton';

/** The loading state of a list of row cards, each with a photo or, with `hasAvatars`, an avatar. */
export default function SkeletonRows({ count = 4, hasAvatars }) {
  const styles = useStyles(createStyles);
  const imageSize = hasAvatars ? 52 : 80;

  return (
    <Column gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} radius={hasAvatars ? 'round' : 'input'} />
          <Column fills gap="sm">
            <Skeleton width="35%" />
            <Skeleton width="85%" />
            {!hasAvatars && <Skeleton width="55%" />}
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
