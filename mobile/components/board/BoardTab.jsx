import { useListFeedInfiniteQuery } from '../../services/api/listings';
import { ListingRow } from '../cards';
import { ScreenList } from '../common';

const renderListing = ({ item }) => <ListingRow listing={item} />;

export default function BoardTab() {
  const feedQuery = useListFeedInfiniteQuery({});
  return <ScreenList query={feedQuery} renderItem={renderListing} />;
}
