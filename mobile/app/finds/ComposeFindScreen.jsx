import { coordinatesQuerySchema } from '@stoopside/domain/schemas/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DuplicateFindPrompt, FindCornerField } from '../../components/finds';
import { ComposerScreen, PhotoField, TitleField } from '../../components/forms';
import { useFindComposer } from '../../hooks/finds/useFindComposer';

export default function ComposeFindScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { lat, lng, draftKey } = route.params ?? {};
  const isFromLink = lat !== undefined || lng !== undefined;
  const linkedCoordinates = coordinatesQuerySchema.safeParse({ lat, lng }).data;
  const composer = useFindComposer({ linkedCoordinates, draftKey });
  const { control } = composer.form;
  const corner = useWatch({ control, name: 'corner' });

  function handleDuplicate(find) {
    composer.discardDraft();
    navigation.replace('FindDetail', { findId: find.id });
  }

  return (
    <ComposerScreen
      composer={composer}
      title={t('finds.pinFind')}
      submitLabel={t('finds.compose.submit')}
    >
      <PhotoField control={control} opensCamera={!isFromLink} />
      <TitleField control={control} placeholder={t('finds.compose.titlePlaceholder')} />
      {corner && (
        <DuplicateFindPrompt
          corner={corner}
          ownFindId={composer.findId}
          onConfirm={handleDuplicate}
        />
      )}
      <FindCornerField
        control={control}
        shouldLocate={composer.hasNewPhoto}
        hasInvalidLink={isFromLink && !linkedCoordinates}
      />
    </ComposerScreen>
  );
}
