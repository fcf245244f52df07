import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { ActionSheet } from '../modals';
import { IconButton } from '../ui';

export default function ThreadMenu({ otherProfile, onRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const safetyActions = useSafetyActions({
    targetType: 'profile',
    targetId: otherProfile.id,
    profile: otherProfile,
  });

  return (
    <>
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={otherProfile.displayName}
        actions={[
          {
            icon: 'account-circle-outline',
            label: t('chats.viewProfile'),
            onPress: () => navigation.push('NeighborProfile', { profileId: otherProfile.id }),
          },
          { icon: 'swap-horizontal', label: t('chats.request.choose'), onPress: onRequest },
          ...safetyActions,
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
