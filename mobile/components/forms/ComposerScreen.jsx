import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { Screen, ScreenScroll } from '../common';
import { Button, Column } from '../ui';
import DraftNotice from './DraftNotice';
import UploadProgress from './UploadProgress';

/**
 * The frame of a form with a draft. `composer` is `{ form, restoredDraft, discardDraft, submitForm,
 * uploadProgress }`, where `uploadProgress` is null unless a photo is uploading.
 */
export default function ComposerScreen({ composer, title, subtitle, submitLabel, children }) {
  const styles = useStyles(createStyles);
  const guardAction = useVouchGuard();
  const { form, restoredDraft, discardDraft, submitForm, uploadProgress } = composer;
  const { isSubmitting } = useFormState({ control: form.control });

  function handleSubmit() {
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <Screen
      leading="close"
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <UploadProgress fraction={uploadProgress} />
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={guardAction(handleSubmit)}
          />
        </>
      }
    >
      <ScreenScroll>
        <Column gap="lg" style={isSubmitting && styles.disabled}>
          {restoredDraft && <DraftNotice draft={restoredDraft} onDiscard={discardDraft} />}
          {children}
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const createStyles = () => ({ disabled: { opacity: 0.6, pointerEvents: 'none' } });
