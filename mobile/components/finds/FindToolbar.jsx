import { createCornerPath } from '@stoopside/domain/locationLink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useShareLink } from '../../hooks/useShareLink';
import { ActionSheet } from '../modals';
import { IconButton } from '../ui';

export default function FindToolbar({ find }) {
  const { t } = useTranslation();
  const { shareLink } = useShareLink();
  const safetyActions = useSafetyActions({ targetType: 'find', targetId: find.id });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
      <IconButton
        variant="surface"
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={find.title}
        actions={[shareCornerAction, ...(find.isMine ? [] : safetyActions)]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
