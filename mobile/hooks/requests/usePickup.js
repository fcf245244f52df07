import { addDuration, MINUTE_MS } from '@stoopside/domain/durations';
import { useTranslation } from 'react-i18next';
import { useConfirmPickupMutation } from '../../services/api/requests';
import { WEEKDAY_DATE_TIME_FORMAT } from '../../utils/dateFormats';
import { useAddToCalendar } from '../events/useAddToCalendar';
import { useFormatters } from '../useFormatters';
import { useMutationRunner } from '../useMutationRunner';
import { useRequestParty } from './useRequestParty';

const CALENDAR_DURATION_MS = 30 * MINUTE_MS;

/** For a request that has a `pickup`. */
export function usePickup(exchangeRequest) {
  const { id, listingTitle, terms, pickup } = exchangeRequest;
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar();
  const { formatDate } = useFormatters();
  const { otherName } = useRequestParty(exchangeRequest);
  const runMutation = useMutationRunner();
  const [confirmPickup, { isLoading, originalArgs }] = useConfirmPickupMutation();

  function addPickupToCalendar() {
    addToCalendar({
      title: t('requests.pickup.calendarTitle', { title: listingTitle, name: otherName }),
      startsAt: pickup.confirmedTime,
      endsAt: addDuration(pickup.confirmedTime, CALENDAR_DURATION_MS).toISOString(),
      location: pickup.spot,
      notes: terms,
    });
  }

  return {
    addPickupToCalendar,
    formatPickupTime: (time) => formatDate(time, WEEKDAY_DATE_TIME_FORMAT),
    confirmTime: (time) => runMutation(confirmPickup({ id, version: pickup.version, time })),
    confirmingTime: isLoading ? originalArgs.time : null,
  };
}
