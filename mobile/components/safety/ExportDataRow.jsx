import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/safety/useDataExport';
import { MenuRow } from '../ui';

export default function ExportDataRow() {
  const { t } = useTranslation();
  const { exportData, isExporting } = useDataExport();

  return (
    <MenuRow
      icon="tray-arrow-down"
      label={t('safety.export.label')}
      detail={isExporting ? t('safety.export.preparing') : t('safety.export.detail')}
      aria-busy={isExporting}
      disabled={isExporting}
      onPress={exportData}
    />
  );
}
