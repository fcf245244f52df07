import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchTimeZonesQuery } from '../../services/api/organizations';
import { getTimeZoneCity } from '../../utils/timeZones';
import { QueryState } from '../common';
import { ChoiceChips, SearchField, Skeleton, Text } from '../ui';

const SUGGESTED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
];

export default function TimeZoneSearch({ value, onChange }) {
  const { t } = useTranslation();
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const searchQuery = useSearchTimeZonesQuery(searchText, { skip: !searchText });
  const suggestions = [...new Set([value, deviceTimeZone ?? value, ...SUGGESTED_TIME_ZONES])];

  function renderChoices(timeZones) {
    if (timeZones.length === 0) {
      return <Text color="textMuted">{t('events.timeZone.noMatch')}</Text>;
    }
    const options = timeZones.map((timeZone) => ({
      value: timeZone,
      label: getTimeZoneCity(timeZone),
    }));
    return (
      <ChoiceChips
        label={t('events.timeZone.label')}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('events.timeZone.search')}
        value={typedText}
        autoCorrect={false}
        onChangeText={setTypedText}
      />
      {searchText ? (
        <QueryState
          isSection
          query={searchQuery}
          skeleton={<Skeleton height={44} radius="round" />}
        >
          {({ items }) => renderChoices(items.map(({ id }) => id))}
        </QueryState>
      ) : (
        renderChoices(suggestions)
      )}
    </>
  );
}
