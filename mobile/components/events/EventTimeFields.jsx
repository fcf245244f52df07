import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getShiftedEnd } from '../../utils/eventForm';
import { DateTimeField, TimeZoneField } from '../forms';

export default function EventTimeFields({ control }) {
  const { t } = useTranslation();
  const { field: start, fieldState: startState } = useController({ control, name: 'startsAt' });
  const { field: end, fieldState: endState } = useController({ control, name: 'endsAt' });

  function handleStartChange(newStartsAt) {
    start.onChange(newStartsAt);
    end.onChange(getShiftedEnd({ startsAt: start.value, endsAt: end.value }, newStartsAt));
  }

  return (
    <>
      <DateTimeField
        label={t('events.form.starts')}
        mode="datetime"
        value={start.value}
        error={startState.error?.message}
        onChange={handleStartChange}
      />
      <DateTimeField
        label={t('events.form.ends')}
        mode="datetime"
        value={end.value}
        error={endState.error?.message}
        onChange={end.onChange}
      />
      <TimeZoneField control={control} />
    </>
  );
}
