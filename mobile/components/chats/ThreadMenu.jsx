import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { MenuButton } from '../modals';

export default function ThreadMenu({ otherProfile, onRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safetyActions = useSafetyActions({
    targetType: 'profile',
    targetId: otherProfile.id,
    profile: otherProfile,
  });

  return (
    <MenuButton
      variant="header"
      title={otherProfile.displayName}
      actions={[
        {
          icon: 'account-circle-outline',
          label: t('chats.viewProfile'),
          onPress: () => navigation.navigate('NeighborProfile', { profileId: otherProfile.id }),
        },
        { icon: 'swap-horizontal', label: t('chats.request.choose'), onPress: onRequest },
        ...safetyActions,
      ]}
    />
  );
}
