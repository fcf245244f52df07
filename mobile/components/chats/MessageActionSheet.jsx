import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useFormatters } from '../../hooks/useFormatters';
import { DATE_TIME_FORMAT } from '../../utils/dateFormats';
import { ActionSheet } from '../modals';

export default function MessageActionSheet({ message, otherProfile, onClose }) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const safetyActions = useSafetyActions({
    targetType: 'message',
    targetId: message.senderId === otherProfile.id ? message.id : null,
    profile: otherProfile,
  });

  async function handleCopy() {
    await system.writeClipboard(message.body || message.photoUrl);
    showToast(t('chats.message.copied'));
  }

  const copyLabel = message.body ? t('chats.message.copyText') : t('chats.message.copyPhotoLink');
  return (
    <ActionSheet
      isOpen
      title={t('chats.message.options')}
      message={formatDate(message.createdAt, DATE_TIME_FORMAT)}
      actions={[{ icon: 'content-copy', label: copyLabel, onPress: handleCopy }, ...safetyActions]}
      onClose={onClose}
    />
  );
}
