import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useCreateReviewMutation } from '../../services/api/requests';
import { Button, Celebration, Column, Row, Text } from '../ui';
import CardButton from './CardButton';
import ThankYouSheet from './ThankYouSheet';

export default function ReviewPrompt({ exchangeRequest }) {
  const { t } = useTranslation();
  const { otherName: name, receivesGift } = useRequestParty(exchangeRequest);
  const runMutation = useMutationRunner();
  const [createReview, { isLoading }] = useCreateReviewMutation();
  const [wouldAgain, setWouldAgain] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleAnswer(answer) {
    setWouldAgain(answer);
    // A review is sent once, so the receiver of a gift gets to add the thank-you first.
    if (receivesGift) {
      setIsSheetOpen(true);
    } else {
      const review = { requestId: exchangeRequest.id, wouldAgain: answer };
      runMutation(createReview(review), t('requests.review.saved'));
    }
  }

  return (
    <Column gap="md">
      <Celebration size={88} />
      <Text variant="rowTitle" isCentered>
        {t('requests.review.question')}
      </Text>
      <Row gap="md" stacksOnLargeText>
        <CardButton
          label={t('requests.review.yes')}
          icon="thumb-up-outline"
          isLoading={isLoading && wouldAgain}
          onPress={() => handleAnswer(true)}
        />
        <CardButton
          label={t('requests.review.no')}
          icon="thumb-down-outline"
          isLoading={isLoading && !wouldAgain}
          onPress={() => handleAnswer(false)}
        />
      </Row>
      <Text variant="caption" color="textMuted" isCentered>
        {t('requests.review.privacy', { name })}
      </Text>
      {receivesGift && (
        <Button
          label={t('requests.thankYou.write')}
          icon="heart-outline"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ThankYouSheet
          exchangeRequest={exchangeRequest}
          wouldAgain={wouldAgain}
          onAnswer={setWouldAgain}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
