import { Column, Skeleton } from '../ui';

const BUBBLES = [
  { width: '62%', height: 44, alignSelf: 'flex-start' },
  { width: '74%', height: 66, alignSelf: 'flex-end' },
  { width: '48%', height: 44, alignSelf: 'flex-start' },
  { width: '70%', height: 66, alignSelf: 'flex-start' },
  { width: '40%', height: 44, alignSelf: 'flex-end' },
];

export default function ThreadSkeleton() {
  return (
    <Column gap="md">
      {BUBBLES.map(({ width, height, alignSelf }) => (
        <Skeleton key={width} width={width} height={height} radius="card" style={{ alignSelf }} />
      ))}
    </Column>
  );
}
