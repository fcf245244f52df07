import { EVENT_KINDS } from '@stoopside/domain/schemas/events';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDirectComposer } from '../../hooks/useDirectComposer';
import { eventFormSchema } from '../../utils/eventForm';
import { PhotoField } from '../common';
import ComposerScreen from '../organizations/ComposerScreen';
import DescriptionField from '../organizations/DescriptionField';
import TitleField from '../organizations/TitleField';
import { ChoiceChips } from '../ui';
import EventPlaceField from './EventPlaceField';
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
      <TitleField
        control={control}
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
      />
      <EventTimeFields control={control} />
      <EventPlaceField control={control} />
      <PhotoField control={control} label={t('events.form.flyer')} maxCount={1} />
      <DescriptionField control={control} placeholder={t('events.form.descriptionPlaceholder')} />
    </ComposerScreen>
  );
}
