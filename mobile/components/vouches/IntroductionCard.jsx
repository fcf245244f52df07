import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileFormatters } from '../../hooks/profiles/useProfileFormatters';
import { useAge } from '../../hooks/useAge';
import { ProfileSummary } from '../cards';
import { Button, Card, Quote } from '../ui';

export default function IntroductionCard({ introduction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatProfileDistance } = useProfileFormatters();
  const age = useAge(introduction.introducedAt);

  return (
    <Card>
      <ProfileSummary profile={introduction} details={[formatProfileDistance(introduction), age]} />
      <Quote text={introduction.introduction} />
      <Button
        label={t('vouches.introductions.review')}
        accessibilityHint={introduction.displayName}
        icon="handshake-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('VouchConfirm', { token: introduction.vouchToken })}
      />
    </Card>
  );
}
