import { useDispatch, useSelector } from 'react-redux';
import { getListItems } from '../../services/api/api';
import { useListSwapSuggestionsQuery } from '../../services/api/matches';
import { markHintSeen } from '../../store/accountSlice';
import { useMe } from '../useMe';

const getHintName = (suggestion) => `swap:${suggestion.id}`;

/** Returns the first swap suggestion that the member has not dismissed on this phone. */
export function useSwapSuggestion() {
  const dispatch = useDispatch();
  const me = useMe();
  const seenHints = useSelector((state) => state.account.seenHints);
  const { currentData } = useListSwapSuggestionsQuery(undefined, { skip: me.status !== 'active' });
  const suggestion = getListItems(currentData).find(
    (item) => !seenHints.includes(getHintName(item)),
  );

  return { suggestion, dismissSuggestion: () => dispatch(markHintSeen(getHintName(suggestion))) };
}
