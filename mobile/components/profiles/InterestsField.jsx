import { INTERESTS } from '@stoopside/domain/interests';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Column, FieldLabel, Row } from '../ui';
import { ICON_BY_INTEREST } from './interestIcons';

export default function InterestsField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'interests' });
  const { value: selectedInterests, onChange } = field;

  function toggleInterest(interest) {
    onChange(
      selectedInterests.includes(interest)
        ? selectedInterests.filter((other) => other !== interest)
        : [...selectedInterests, interest],
    );
  }

  return (
    <Column gap="sm">
      <FieldLabel label={t('profiles.form.interests')} />
      <Row wraps>
        {INTERESTS.map((interest) => (
          <Chip
            key={interest}
            icon={ICON_BY_INTEREST[interest]}
            label={t(`profiles.interests.${interest}`)}
            isSelected={selectedInterests.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </Row>
    </Column>
  );
}
