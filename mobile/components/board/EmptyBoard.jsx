import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { BrowseRadiusSheet } from '../settings';
import { StateCard } from '../ui';

export default function EmptyBoard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardAction = useVouchGuard();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);

  return (
    <StateCard
      illustration="houses"
      title={t('board.empty.title')}
      message={t('board.empty.message')}
      action={{
        label: t('board.empty.post'),
        onPress: guardAction(() => navigation.navigate('ComposeListing')),
      }}
      secondaryAction={{
        label: t('board.empty.changeRadius'),
        onPress: () => setIsRadiusSheetOpen(true),
      }}
    >
      <BrowseRadiusSheet isOpen={isRadiusSheetOpen} onClose={() => setIsRadiusSheetOpen(false)} />
    </StateCard>
  );
}
