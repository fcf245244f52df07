import { useTranslation } from 'react-i18next';
import { useFindSharing } from '../../hooks/finds/useFindSharing';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { MenuButton } from '../modals';
import { IconButton } from '../ui';

export default function FindToolbar({ find }) {
  const { t } = useTranslation();
  const { shareFind, shareCornerAction } = useFindSharing(find);
  const safetyActions = useSafetyActions({ targetType: 'find', targetId: find.id });

  return (
    <>
      {!find.goneAt && (
        <IconButton
          variant="surface"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={shareFind}
        />
      )}
      <MenuButton
        variant="surface"
        title={find.title}
        actions={[shareCornerAction, ...(find.isMine ? [] : safetyActions)]}
      />
    </>
  );
}
