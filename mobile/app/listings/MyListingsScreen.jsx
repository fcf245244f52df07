import { LISTING_STATUSES } from '@stoopside/domain/schemas/listings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { OwnListingRow } from '../../components/listings';
import { ChoiceChips, StateCard } from '../../components/ui';
import { usePostAction } from '../../hooks/listings/usePostAction';
import { useListMyListingsInfiniteQuery } from '../../services/api/listings';

const renderListing = ({ item }) => <OwnListingRow listing={item} />;

export default function MyListingsScreen() {
  const { t } = useTranslation();
  const postAction = usePostAction();
  const [status, setStatus] = useState('available');
  const query = useListMyListingsInfiniteQuery({ status });

  return (
    <Screen title={t('listings.mine.title')}>
      <ScreenList
        query={query}
        renderItem={renderListing}
        header={
          <ChoiceChips
            label={t('listings.mine.status')}
            options={LISTING_STATUSES.map((value) => ({
              value,
              label: t(`listings.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <StateCard
            illustration="basket"
            title={t(`listings.mine.empty.${status}`)}
            action={postAction}
          />
        }
      />
    </Screen>
  );
}
