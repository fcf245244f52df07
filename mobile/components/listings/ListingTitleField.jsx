import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TitleField } from '../forms';
import MatchHint from '../matches/MatchHint';
import { Column } from '../ui';

export default function ListingTitleField({ form }) {
  const { t } = useTranslation();
  const [kind, title] = useWatch({ control: form.control, name: ['kind', 'title'] });

  return (
    <Column gap="sm">
      <TitleField
        control={form.control}
        placeholder={t(`listings.compose.titlePlaceholders.${kind}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <MatchHint kind={kind} title={title} />
    </Column>
  );
}
