import { useNavigation } from '@react-navigation/native';
import { DAY_MS } from '@stoopside/domain/durations';
import { createOrgAskSchema } from '@stoopside/domain/schemas/organizations';
import { addToWallClock, getWallClockDate } from '@stoopside/domain/wallClock';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDirectComposer } from '../../hooks/forms/useDirectComposer';
import { useCreateOrgAskMutation } from '../../services/api/orgAsks';
import { ComposerScreen, TitleField } from '../forms';
import { CardList, ChoiceChips, Column, FieldLabel, SwitchRow } from '../ui';

// The draft holds `isNextWeek` and not `weekOf`, so that it is still right in a later week.
const orgAskFormSchema = createOrgAskSchema.loose();

export default function OrgAskForm({ organization }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createOrgAsk] = useCreateOrgAskMutation();
  const nextWeekOf = getWallClockDate(addToWallClock(organization.currentWeekOf, 7 * DAY_MS));
  const composer = useDirectComposer({
    schema: orgAskFormSchema,
    initialValues: { orgId: organization.id, title: '', isNextWeek: false, repeats: false },
    draftKey: `newOrgAsk:${organization.id}`,
    saveValues: ({ isNextWeek, ...values }) =>
      createOrgAsk({ ...values, weekOf: isNextWeek ? nextWeekOf : undefined }),
    successMessage: t('organizations.asks.form.done'),
    onSaved: () => navigation.goBack(),
  });
  const { control } = composer.form;
  const weekOptions = [
    { value: false, label: t('organizations.asks.form.thisWeek') },
    { value: true, label: t('organizations.asks.form.nextWeek') },
  ];

  return (
    <ComposerScreen
      composer={composer}
      title={t('organizations.asks.form.title')}
      subtitle={organization.name}
      submitLabel={t('organizations.asks.form.submit')}
    >
      <TitleField
        control={control}
        label={t('organizations.asks.form.label')}
        placeholder={t('organizations.asks.form.placeholder')}
        autoFocus
      />
      <Column gap="sm">
        <FieldLabel
          label={t('organizations.asks.form.week')}
          detail={t('organizations.asks.form.weekDetail')}
        />
        <Controller
          control={control}
          name="isNextWeek"
          render={({ field: { value, onChange } }) => (
            <ChoiceChips
              label={t('organizations.asks.form.week')}
              options={weekOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Column>
      <CardList>
        <Controller
          control={control}
          name="repeats"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="repeat"
              label={t('organizations.asks.form.repeats')}
              detail={t('organizations.asks.form.repeatsDetail')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </CardList>
    </ComposerScreen>
  );
}
