import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useOfferableListings } from '../../hooks/useOfferableListings';
import { Button, Column, FieldLabel } from '../ui';
import OfferOption from './OfferOption';

/** Selects at most one of the member's available Gives. It is not shown to a member who has none. */
export default function OfferedListingField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field } = useController({ control, name: 'offeredListingId' });
  const { value: selectedId, onChange } = field;
  const { listings, hasNextPage, fetchNextPage } = useOfferableListings(selectedId);

  if (listings.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <FieldLabel label={t('requests.sheet.offer')} detail={t('requests.sheet.optional')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.options}
      >
        {listings.map((listing) => (
          <OfferOption
            key={listing.id}
            listing={listing}
            isSelected={listing.id === selectedId}
            onPress={() => onChange(listing.id === selectedId ? null : listing.id)}
          />
        ))}
        {hasNextPage && (
          <Button label={t('common.loadMore')} variant="text" isCompact onPress={fetchNextPage} />
        )}
      </ScrollView>
    </Column>
  );
}

const createStyles = ({ spacing }) => ({
  list: { marginHorizontal: -spacing.lg },
  options: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
