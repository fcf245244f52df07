import { MAX_TITLE_LENGTH } from '@stoopside/domain/limits';
import { coordinatesQuerySchema } from '@stoopside/domain/schemas/common';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, PhotoField, Screen, ScreenScroll } from '../../components/common';
import { DuplicateFindPrompt, FindCornerField } from '../../components/finds';
import DraftNotice from '../../components/listings/DraftNotice';
import UploadProgress from '../../components/listings/UploadProgress';
import { Button, Column } from '../../components/ui';
import { useFindComposer } from '../../hooks/useFindComposer';
import { useStyles } from '../../hooks/useStyles';
import { useVouchGuard } from '../../hooks/useVouchGuard';

export default function ComposeFindScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const guardAction = useVouchGuard();
  const { lat, lng, draftKey } = route.params ?? {};
  const isFromLink = lat !== undefined || lng !== undefined;
  const linkedCoordinates = coordinatesQuerySchema.safeParse({ lat, lng }).data;
  const composer = useFindComposer({ linkedCoordinates, draftKey });
  const { control } = composer.form;
  const { isSubmitting } = useFormState({ control });
  const corner = useWatch({ control, name: 'corner' });

  function handleDuplicate(find) {
    composer.discardDraft();
    navigation.replace('FindDetail', { findId: find.id });
  }

  return (
    <Screen
      leading="close"
      title={t('finds.pinFind')}
      footer={
        <>
          <UploadProgress resourceKey={composer.resourceKey} />
          <Button
            icon="map-marker"
            label={t('finds.compose.submit')}
            isLoading={isSubmitting}
            onPress={guardAction(composer.submitForm)}
          />
        </>
      }
    >
      <ScreenScroll>
        <Column gap="lg" style={isSubmitting && styles.disabled}>
          {composer.restoredDraft && (
            <DraftNotice draft={composer.restoredDraft} onDiscard={composer.discardDraft} />
          )}
          <PhotoField control={control} opensCamera={!isFromLink} />
          <FormTextField
            control={control}
            name="title"
            label={t('finds.compose.title')}
            placeholder={t('finds.compose.titlePlaceholder')}
            characterLimit={MAX_TITLE_LENGTH}
            keyboardType="default"
            autoComplete="off"
            autoCapitalize="sentences"
            returnKeyType="done"
          />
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
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const createStyles = () => ({ disabled: { opacity: 0.6, pointerEvents: 'none' } });
