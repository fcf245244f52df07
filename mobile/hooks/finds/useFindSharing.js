import { createCornerPath } from '@stoopside/domain/locationLink';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '../useShareLink';

export function useFindSharing(find) {
  const { t } = useTranslation();
  const { shareLink } = useShareLink();
  const message = [t('finds.detail.shareMessage', { title: find.title }), find.cornerLabel]
    .filter(Boolean)
    .join('\n');

  return {
    shareFind: () => shareLink(`finds/${find.id}`, message),
    shareCornerAction: {
      icon: 'map-marker-outline',
      label: t('finds.detail.shareCorner'),
      detail: t('finds.detail.shareCornerDetail'),
      onPress: () => shareLink(createCornerPath(find), message),
    },
  };
}
