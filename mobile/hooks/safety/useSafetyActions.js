import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../useMe';
import { useProfileBlock } from './useProfileBlock';

/**
 * Returns the ActionSheet actions that report a target and block `profile`, its author.
 * There are none for the member's own content or for a deleted account.
 */
export function useSafetyActions({ targetType, targetId, profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { confirmBlock } = useProfileBlock();

  if (!targetId || profile?.id === me.id || profile?.displayName === null) {
    return [];
  }
  const reportAction = {
    icon: 'flag-outline',
    label: t(`safety.report.titles.${targetType}`),
    onPress: () => navigation.navigate('Report', { targetType, targetId, profile }),
  };
  if (!profile) {
    return [reportAction];
  }
  const blockAction = {
    icon: 'account-cancel-outline',
    label: t('safety.block.action', { name: profile.displayName }),
    isDestructive: true,
    onPress: () => confirmBlock(profile),
  };
  return [reportAction, blockAction];
}
