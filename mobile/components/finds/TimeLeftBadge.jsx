import { useTimeLeft } from '../../hooks/finds/useTimeLeft';
import { Badge } from '../ui';

export default function TimeLeftBadge({ find }) {
  const { label } = useTimeLeft(find);
  return <Badge tone="accent" label={label} />;
}
