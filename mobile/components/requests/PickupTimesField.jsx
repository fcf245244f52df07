import { MAX_PICKUP_TIME_COUNT } from '@stoopside/domain/schemas/requests';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../forms';
import { Button, Column, FieldError, Row } from '../ui';

export default function PickupTimesField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'times' });
  const { value: times, onChange } = field;

  const replaceTime = (changedIndex, newTime) =>
    onChange(times.map((time, index) => (index === changedIndex ? newTime : time)));

  return (
    <Column gap="md">
      {times.map((time, index) => (
        <DateTimeField
          key={index}
          label={t('requests.pickup.option', { number: index + 1 })}
          mode="datetime"
          value={time}
          onChange={(newTime) => replaceTime(index, newTime)}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
      <Row wraps stacksOnLargeText>
        {times.length < MAX_PICKUP_TIME_COUNT && (
          <Button
            label={t('requests.pickup.addTime')}
            icon="plus"
            variant="secondary"
            isCompact
            onPress={() => onChange([...times, ''])}
          />
        )}
        {times.length > 1 && (
          <Button
            label={t('requests.pickup.removeTime', { number: times.length })}
            variant="text"
            isCompact
            onPress={() => onChange(times.slice(0, -1))}
          />
        )}
      </Row>
    </Column>
  );
}
