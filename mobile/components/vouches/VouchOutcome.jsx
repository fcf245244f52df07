import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { StateCard } from '../ui';

/** What a vouch link shows once its owner, `profile`, is an active member. */
export default function VouchOutcome({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormatters();
  const me = useMe();
  const name = formatName(profile);
  const closeAction = { label: t('common.done'), onPress: navigation.goBack };
  const profileAction = {
    label: t('vouches.confirm.viewProfile'),
    onPress: () => navigation.replace('NeighborProfile', { profileId: profile.id }),
  };

  if (profile.id === me.id) {
    return (
      <StateCard
        illustration="house"
        title={t('vouches.confirm.ownLink.title')}
        message={t('vouches.confirm.ownLink.activeMessage')}
        action={closeAction}
      />
    );
  }
  if (!profile.isVouchedByViewer) {
    return (
      <StateCard
        illustration="houses"
        title={t('vouches.confirm.alreadyActive.title', { name })}
        message={t('vouches.confirm.alreadyActive.message')}
        action={profileAction}
        secondaryAction={closeAction}
      />
    );
  }
  return (
    <StateCard
      isCelebration
      illustration="handshake"
      title={t('vouches.confirm.done.title', { name })}
      message={t('vouches.confirm.done.message')}
      action={profileAction}
      secondaryAction={closeAction}
    />
  );
}
