import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Skeleton, SkeletonRows } from '../ui';

/** The loading state of a screen that starts with a ProfileBannerCard. */
export default function ProfileSkeleton() {
  const styles = useStyles(createStyles);

  return (
    <Column gap="lg">
      <Card style={styles.card}>
        <Skeleton width={92} height={92} radius="round" />
        <Skeleton width="45%" height={20} />
        <Skeleton width="70%" />
        <Skeleton height={60} />
      </Card>
      <SkeletonRows count={2} hasAvatars />
    </Column>
  );
}

const createStyles = ({ spacing }) => ({ card: { alignItems: 'center', paddingTop: spacing.xxl } });
