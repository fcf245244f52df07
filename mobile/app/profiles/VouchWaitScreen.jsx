import { useIsFocused } from '@react-navigation/native';
import { VouchPendingView, VouchReceivedView } from '../../components/vouches';
import { useMe } from '../../hooks/useMe';
import { useGetMeQuery } from '../../services/api/me';

const STATUS_POLL_INTERVAL_MS = 5000;

export default function VouchWaitScreen() {
  const isPending = useMe().status === 'pending';
  const isFocused = useIsFocused();
  // The socket event profile:update normally arrives first. Polling covers a lost one.
  useGetMeQuery(undefined, {
    skip: !isPending || !isFocused,
    pollingInterval: STATUS_POLL_INTERVAL_MS,
  });

  return isPending ? <VouchPendingView /> : <VouchReceivedView />;
}
