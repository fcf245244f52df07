import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOfferableListings } from '../../hooks/requests/useOfferableListings';
import { LoadMoreButton } from '../common';
import { Column, FieldLabel, ScrollRow } from '../ui';
import OfferOption from './OfferOption';

/** Selects at most one of the member's available Gives. It is not shown to a member who has none. */
export default function OfferedListingField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'offeredListingId' });
  const { value: selectedId, onChange } = field;
  const { query, listings } = useOfferableListings(selectedId);

  if (listings.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <FieldLabel label={t('requests.sheet.offer')} detail={t('requests.sheet.optional')} />
      <ScrollRow>
        {listings.map((listing) => (
          <OfferOption
            key={listing.id}
            listing={listing}
            isSelected={listing.id === selectedId}
            onPress={() => onChange(listing.id === selectedId ? null : listing.id)}
          />
        ))}
        {query.hasNextPage && <LoadMoreButton query={query} isCompact />}
      </ScrollRow>
    </Column>
  );
}
