import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import ActionSheet from './ActionSheet';

/** Opens an ActionSheet, and is hidden without `actions`. Other props go to the IconButton. */
export default function MenuButton({ title, actions, ...buttonProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
