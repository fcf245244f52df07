import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { getRequestTitles } from '../../utils/requestState';
import { Column, Row, Touchable } from '../ui';
import ListingHeading from './ListingHeading';
import RequestStateBadge from './RequestStateBadge';

export default function RequestCardHeader({ exchangeRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, otherName } = useRequestParty(exchangeRequest);
  const { listing, listingKind, returnDueAt } = exchangeRequest;
  const exchangeKind = returnDueAt ? 'loan' : listingKind;

  const summary = (
    <ListingHeading
      listing={listing}
      caption={t(`requests.card.caption.${exchangeKind}.${role}`, { name: otherName })}
      title={getRequestTitles(exchangeRequest).title}
    />
  );

  return (
    <Row stacksOnLargeText>
      <Column fills>
        {listing ? (
          <Touchable
            role="link"
            pressedScale={0.98}
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
          >
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </Column>
      <RequestStateBadge exchangeRequest={exchangeRequest} />
    </Row>
  );
}
