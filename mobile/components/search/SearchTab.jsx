import SearchResults from './SearchResults';
import SearchStart from './SearchStart';

export default function SearchTab({ queryText, onSearch }) {
  return queryText ? <SearchResults queryText={queryText} /> : <SearchStart onSearch={onSearch} />;
}
