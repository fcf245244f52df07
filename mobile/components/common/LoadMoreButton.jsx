import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Loads the next page of the infinite `query`. Other props go to the Button. */
export default function LoadMoreButton({ query, ...props }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('common.loadMore')}
      variant="text"
      isLoading={query.isFetching}
      onPress={query.fetchNextPage}
      {...props}
    />
  );
}
