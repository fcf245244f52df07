import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { MultilineField } from '../forms';
import { Card, Notice } from '../ui';
import ListingHeading from './ListingHeading';
import OfferedListingField from './OfferedListingField';
import ReturnDateField from './ReturnDateField';

export default function RequestFields({ control, listing, isSwap }) {
  const { t } = useTranslation();
  const { formatFirstName } = useFormatters();
  const name = formatFirstName(listing.owner);
  const takesTerms = listing.category !== 'gift' || isSwap;

  return (
    <>
      <Card>
        <ListingHeading
          listing={listing}
          caption={t(`requests.sheet.caption.${listing.isLoan ? 'loan' : listing.kind}`, { name })}
          title={listing.title}
        />
      </Card>
      {listing.status === 'in_progress' && (
        <Notice icon="account-clock-outline" message={t('requests.sheet.promised')} />
      )}
      {listing.isLoan && <ReturnDateField control={control} />}
      <MultilineField
        control={control}
        name="note"
        label={t('requests.sheet.note')}
        placeholder={t(`requests.sheet.notePlaceholder.${listing.kind}`, { name })}
      />
      {takesTerms ? (
        <>
          <OfferedListingField control={control} />
          <MultilineField
            control={control}
            name="terms"
            label={t('requests.terms.proposed')}
            placeholder={t('requests.terms.placeholder')}
            hint={t('requests.terms.hint', { name })}
          />
        </>
      ) : (
        <Notice icon="gift-outline" tone="primary" message={t('requests.sheet.gift')} />
      )}
    </>
  );
}
