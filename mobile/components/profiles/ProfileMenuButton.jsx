import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { ActionSheet } from '../modals';
import { IconButton } from '../ui';

/** The header button that offers Report and Block. */
export default function ProfileMenuButton({ profile }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useSafetyActions({ targetType: 'profile', targetId: profile.id, profile });

  if (actions.length === 0) {
    return null;
  }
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
        title={profile.displayName}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
