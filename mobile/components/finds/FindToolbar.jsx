import { createCornerPath } from '@stoopside/domain/locationLink';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useShareLink } from '../../hooks/useShareLink';
import { MenuButton } from '../modals';
import { IconButton } from '../ui';

export default function FindToolbar({ find }) {
  const { t } = useTranslation();
  const { shareLink } = useShareLink();
  const safetyActions = useSafetyActions({ targetType: 'find', targetId: find.id });
  const message = [t('finds.detail.shareMessage', { title: find.title }), find.cornerLabel]
    .filter(Boolean)
    .join('\n');
  const shareCornerAction = {
    icon: 'map-marker-outline',
    label: t('finds.detail.shareCorner'),
    detail: t('finds.detail.shareCornerDetail'),
    onPress: () => shareLink(createCornerPath(find), message),
  };

  return (
    <>
      {!find.goneAt && (
        <IconButton
          variant="surface"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => shareLink(`finds/${find.id}`, message)}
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
