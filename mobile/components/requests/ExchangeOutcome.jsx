import { useTranslation } from 'react-i18next';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { Text } from '../ui';
import CardPanel from './CardPanel';
import ReviewPrompt from './ReviewPrompt';

/** The part of the card that follows completion: the thank-you, and the review until it is given. */
export default function ExchangeOutcome({ exchangeRequest }) {
  const { t } = useTranslation();
  const { otherProfile, otherName: name, receivesGift } = useRequestParty(exchangeRequest);
  const { thankYou, hasReviewed } = exchangeRequest;
  const isOtherAccountDeleted = otherProfile.displayName === null;

  return (
    <>
      {thankYou ? (
        <CardPanel
          icon="heart-outline"
          title={
            receivesGift ? t('requests.thankYou.own') : t('requests.thankYou.received', { name })
          }
        >
          <Text selectable>{t('common.quote', { text: thankYou })}</Text>
        </CardPanel>
      ) : null}
      {!hasReviewed && !isOtherAccountDeleted && <ReviewPrompt exchangeRequest={exchangeRequest} />}
    </>
  );
}
