import { MIN_QUERY_LENGTH } from '@stoopside/domain/schemas/search';
import { countCharacters } from '@stoopside/domain/text';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { addRecentSearch } from '../../store/accountSlice';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

const toQueryText = (text) => (countCharacters(text) >= MIN_QUERY_LENGTH ? text.trim() : '');

/** `text` is the field's value. `queryText` is its debounced value, or '' below MIN_QUERY_LENGTH. */
export function useSearchText() {
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(toQueryText(text), SEARCH_DEBOUNCE_MS);

  function submitSearch(submittedText) {
    Keyboard.dismiss();
    setText(submittedText);
    if (toQueryText(submittedText)) {
      dispatch(addRecentSearch(toQueryText(submittedText)));
    }
  }

  return { text, queryText, setText, submitSearch };
}
