import { useDispatch } from 'react-redux';
import { api } from '../services/api/api';
import { EXCHANGE_TAGS } from '../services/api/requests';
import { useAppForeground } from './useAppForeground';
import { useSocketEvent } from './useSocketEvent';

/** Keeps request cards, and the listings and totals that depend on them, up to date. */
export function useRequestSync() {
  const dispatch = useDispatch();

  useSocketEvent('request:update', () => dispatch(api.util.invalidateTags(EXCHANGE_TAGS)));
  useAppForeground(() => dispatch(api.util.invalidateTags(['Request'])));
}
