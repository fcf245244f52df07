import { useTranslation } from 'react-i18next';
import { RetryNotice } from '../ui';
import DeckSkeleton from './DeckSkeleton';
import EmptyDeck from './EmptyDeck';

/** The loading, error or empty state of a deck that has no card to show. */
export default function DeckFallback({ query, onUndo, onChangeRadius }) {
  const { t } = useTranslation();
  const { currentData: deck, isError, isFetching, refetch } = query;

  if (!deck && isError) {
    // Compact, because the feed below usually fails with it and shows the full error state.
    return <RetryNotice title={t('deck.loadFailed')} onRetry={refetch} />;
  }
  if (!deck || (deck.nextCursor && isFetching)) {
    return <DeckSkeleton />;
  }
  return <EmptyDeck onUndo={onUndo} onChangeRadius={onChangeRadius} />;
}
