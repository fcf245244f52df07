import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import { useExportAccountMutation } from '../../services/api/account';
import { useMutationRunner } from '../useMutationRunner';

/** `exportData` downloads the member's data and opens the system share sheet with the JSON file. */
export function useDataExport() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const showToast = useToast();
  const runMutation = useMutationRunner();
  const [exportAccount, { isLoading }] = useExportAccountMutation();

  async function exportData() {
    const { data } = await runMutation(exportAccount());
    if (data) {
      const text = JSON.stringify(data, null, 2);
      await system
        .shareFile({ fileName: 'stoopside-data.json', mimeType: 'application/json', text })
        .catch(() => showToast(t('safety.export.failed'), 'error'));
    }
  }

  return { exportData, isExporting: isLoading };
}
