import { useTranslation } from 'react-i18next';
import { useRequestParty } from '../../hooks/requests/useRequestParty';
import { useThankYouForm } from '../../hooks/requests/useThankYouForm';
import { MultilineField } from '../forms';
import { BottomSheet } from '../modals';
import { ChoiceChips, Column, FieldError, FieldLabel, Text } from '../ui';
import SubmitFooter from './SubmitFooter';

/** `wouldAgain` is null until the member answers. */
export default function ThankYouSheet({ exchangeRequest, wouldAgain, onAnswer, onClose }) {
  const { t } = useTranslation();
  const { otherName: name } = useRequestParty(exchangeRequest);
  const { control, submitReview, answerError, isLoading, error } = useThankYouForm({
    requestId: exchangeRequest.id,
    wouldAgain,
    onSaved: onClose,
  });
  const answerOptions = [
    { value: true, label: t('requests.review.yes') },
    { value: false, label: t('requests.review.no') },
  ];

  return (
    <BottomSheet
      isOpen
      title={t('requests.thankYou.title', { name })}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('requests.thankYou.submit')}
          isLoading={isLoading}
          error={error}
          onPress={submitReview}
        />
      }
    >
      <Column gap="sm">
        <FieldLabel label={t('requests.review.question')} />
        <ChoiceChips
          label={t('requests.review.question')}
          options={answerOptions}
          value={wouldAgain}
          onChange={onAnswer}
        />
        <FieldError message={answerError} />
        <Text variant="caption" color="textMuted">
          {t('requests.review.privacy', { name })}
        </Text>
      </Column>
      <MultilineField
        control={control}
        name="thankYou"
        label={t('requests.thankYou.own')}
        placeholder={t('requests.thankYou.placeholder')}
        hint={t('requests.thankYou.hint', { name })}
      />
    </BottomSheet>
  );
}
