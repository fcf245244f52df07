import { useDispatch } from 'react-redux';
import { useMarkNotificationsReadMutation } from '../../services/api/notifications';
import { openPath } from '../../store/linkSlice';

/** Returns a function that opens the screen at `path` and marks its notifications read. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  return function openNotification(path) {
    dispatch(openPath(path));
    markNotificationsRead(path);
  };
}
