import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import { useGetConfigQuery } from '../../services/api/system';
import { CardList, MenuRow, RetryNotice, Skeleton } from '../ui';

/** The operator's address. A tap opens the mail app, or copies the address on a phone without one. */
export default function ContactCard() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const showToast = useToast();
  const { data: config, isError, refetch } = useGetConfigQuery();

  async function openMailApp(address) {
    try {
      await system.openUrl(`mailto:${address}`);
    } catch {
      await system.writeClipboard(address);
      showToast(t('help.contact.copied'));
    }
  }

  if (config) {
    return (
      <CardList>
        <MenuRow
          icon="email-outline"
          label={t('help.contact.label')}
          detail={config.contactEmail}
          onPress={() => openMailApp(config.contactEmail)}
        />
      </CardList>
    );
  }
  return isError ? (
    <RetryNotice title={t('help.contact.failed')} onRetry={refetch} />
  ) : (
    <Skeleton height={64} radius="card" />
  );
}
