import { getStockStatus } from '@stoopside/domain/places';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../utils/formatAge';
import { useNow } from '../useNow';

export const STOCK_BADGES = {
  stocked: { icon: 'circle-slice-8', tone: 'primary' },
  low: { icon: 'circle-slice-3', tone: 'accent' },
  empty: { icon: 'circle-outline', tone: 'danger' },
};

/** Returns `formatStock(place)`: Badge props such as "Low · 2 hr ago", or null without a current report. */
export function useStockFormatter() {
  const { t } = useTranslation();
  const now = useNow();

  return function formatStock(place) {
    const status = getStockStatus(place, now);
    if (!status) {
      return null;
    }
    const age = formatAge(t, place.stockReportedAt, now);
    return { ...STOCK_BADGES[status], label: `${t(`places.stock.${status}`)} · ${age}` };
  };
}
