import { MAX_TITLE_LENGTH } from '@stoopside/domain/limits';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common';
import { MatchHint } from '../matches';
import { Column } from '../ui';

export default function ListingTitleField({ form }) {
  const { t } = useTranslation();
  const [kind, title] = useWatch({ control: form.control, name: ['kind', 'title'] });

  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="title"
        label={t('listings.compose.titleLabel')}
        placeholder={t(`listings.compose.titlePlaceholders.${kind}`)}
        characterLimit={MAX_TITLE_LENGTH}
        keyboardType="default"
        autoComplete="off"
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <MatchHint kind={kind} title={title} />
    </Column>
  );
}
