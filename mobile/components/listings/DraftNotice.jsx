import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { Notice } from '../ui';

/** Says that the composer restored `draft`, and why the server refused it if it did. */
export default function DraftNotice({ draft, onDiscard }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('listings.compose.startOverTitle'),
      message: t('listings.compose.startOverMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <>
      {draft.refusal && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t('offline.notSent')}
          message={draft.refusal.message}
        />
      )}
      <Notice
        tone="primary"
        icon="file-document-edit-outline"
        title={t('listings.compose.draftRestored')}
        message={t('listings.compose.startOver')}
        onPress={handlePress}
      />
    </>
  );
}
