import { Screen, ScreenScroll } from '../common';
import DraftNotice from '../listings/DraftNotice';
import { Button } from '../ui';

/** The frame of a form. `composer` is the result of useDirectComposer. */
export default function ComposerScreen({ composer, title, subtitle, submitLabel, children }) {
  const { restoredDraft, discardDraft, isSubmitting, submitForm } = composer;

  return (
    <Screen
      leading="close"
      title={title}
      subtitle={subtitle}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ScreenScroll>
        {restoredDraft && <DraftNotice draft={restoredDraft} onDiscard={discardDraft} />}
        {children}
      </ScreenScroll>
    </Screen>
  );
}
