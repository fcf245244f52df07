import { Column, Skeleton } from '../ui';

/** The loading state of a PhotoScreen. */
export default function DetailSkeleton() {
  return (
    <Column gap="md">
      <Skeleton height={220} radius="card" />
      <Skeleton width="70%" height={28} />
      <Skeleton width="40%" />
      <Skeleton height={68} radius="card" />
      <Skeleton height={190} radius="card" />
    </Column>
  );
}
