import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostAction } from '../../hooks/listings/usePostAction';
import BrowseRadiusSheet from '../settings/BrowseRadiusSheet';
import { StateCard } from '../ui';

export default function EmptyBoard() {
  const { t } = useTranslation();
  const postAction = usePostAction();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);

  return (
    <StateCard
      illustration="houses"
      title={t('board.empty.title')}
      message={t('board.empty.message')}
      action={postAction}
      secondaryAction={{
        label: t('common.lookFarther'),
        onPress: () => setIsRadiusSheetOpen(true),
      }}
    >
      <BrowseRadiusSheet isOpen={isRadiusSheetOpen} onClose={() => setIsRadiusSheetOpen(false)} />
    </StateCard>
  );
}
