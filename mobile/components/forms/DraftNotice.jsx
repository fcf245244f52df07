import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { Notice } from '../ui';

/** Says that the composer restored `draft`, and why the server refused it if it did. */
export default function DraftNotice({ draft, onDiscard }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('common.form.startOverTitle'),
      message: t('common.form.startOverMessage'),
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
        title={t('common.form.draftRestored')}
        message={t('common.form.startOver')}
        onPress={handlePress}
      />
    </>
  );
}
