import { MAX_INTRODUCTION_LENGTH } from '@stoopside/domain/schemas/vouches';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../../components/common';
import { MultilineField } from '../../components/forms';
import { Button, CardList, InfoRow } from '../../components/ui';
import { useIntroductionForm } from '../../hooks/profiles/useIntroductionForm';
import { useMe } from '../../hooks/useMe';

export default function ComposeIntroductionScreen() {
  const { t } = useTranslation();
  const isPosted = useMe().introduction !== null;
  const { control, isSaving, submitForm, withdrawIntroduction } = useIntroductionForm();

  return (
    <Screen
      leading="close"
      title={t('vouches.introduction.title')}
      footer={
        <Button
          label={isPosted ? t('common.saveChanges') : t('vouches.introduction.submit')}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <ScreenScroll>
        <MultilineField
          control={control}
          name="introduction"
          label={t('vouches.introduction.label')}
          placeholder={t('vouches.introduction.placeholder')}
          characterLimit={MAX_INTRODUCTION_LENGTH}
        />
        <CardList>
          <InfoRow
            isCompact
            icon="eye-outline"
            title={t('vouches.introduction.audienceTitle')}
            text={t('vouches.introduction.audienceDetail')}
          />
          <InfoRow
            isCompact
            icon="lock-outline"
            tone="accent"
            title={t('vouches.introduction.privacyTitle')}
            text={t('vouches.introduction.privacyDetail')}
          />
        </CardList>
        {isPosted && (
          <Button
            variant="dangerSoft"
            label={t('vouches.introduction.withdraw')}
            onPress={withdrawIntroduction}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
