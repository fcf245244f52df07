import { MAX_LOCATION_LABEL_LENGTH } from '@stoopside/domain/limits';
import { EVENT_KINDS } from '@stoopside/domain/schemas/events';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDirectComposer } from '../../hooks/forms/useDirectComposer';
import { eventFormSchema } from '../../utils/eventForm';
import { ComposerScreen, DescriptionField, FormTextField, PhotoField, TitleField } from '../forms';
import CoordinatesField from '../map/CoordinatesField';
import { ChoiceChips, Column } from '../ui';
import EventTimeFields from './EventTimeFields';

/** The screen that creates or edits an event. `composerOptions` are those of useDirectComposer. */
export default function EventForm({ title, subtitle, submitLabel, notice, ...composerOptions }) {
  const { t } = useTranslation();
  const composer = useDirectComposer({ schema: eventFormSchema, ...composerOptions });
  const { control } = composer.form;
  const kindOptions = EVENT_KINDS.map((kind) => ({
    value: kind,
    label: t(`events.kinds.${kind}`),
  }));

  return (
    <ComposerScreen composer={composer} title={title} subtitle={subtitle} submitLabel={submitLabel}>
      {notice}
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange } }) => (
          <ChoiceChips
            label={t('events.form.kind')}
            options={kindOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <TitleField control={control} placeholder={t('events.form.titlePlaceholder')} />
      <EventTimeFields control={control} />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="placeText"
          label={t('events.form.place')}
          placeholder={t('events.form.placePlaceholder')}
          characterLimit={MAX_LOCATION_LABEL_LENGTH}
          icon="map-marker-outline"
          keyboardType="default"
          autoComplete="off"
          autoCapitalize="sentences"
          returnKeyType="done"
        />
        <CoordinatesField
          control={control}
          hint={t('events.form.placeHint')}
          pinIcon="calendar-heart"
        />
      </Column>
      <PhotoField control={control} label={t('events.form.flyer')} maxCount={1} />
      <DescriptionField control={control} placeholder={t('events.form.descriptionPlaceholder')} />
    </ComposerScreen>
  );
}
