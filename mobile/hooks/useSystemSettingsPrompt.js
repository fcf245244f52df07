import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import { useDeviceServices } from '../context/DeviceServicesContext';

/** Returns `offerSystemSettings({ illustration, title, message })`, the dialog for a denied permission. */
export function useSystemSettingsPrompt() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const confirmAction = useConfirm();

  return async function offerSystemSettings(dialogProps) {
    const isConfirmed = await confirmAction({
      ...dialogProps,
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await system.openSettings();
    }
  };
}
