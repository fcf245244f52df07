import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useProfileFormatters } from '../../hooks/profiles/useProfileFormatters';
import { useStyles } from '../../hooks/useStyles';
import { ProfileSummary } from '../cards';
import { Card } from '../ui';
import InterestBadges from './InterestBadges';

export default function SimilarProfileRow({ profile }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { formatProfileDistance } = useProfileFormatters();

  return (
    <Card onPress={() => navigation.navigate('NeighborProfile', { profileId: profile.id })}>
      <ProfileSummary profile={profile} details={[formatProfileDistance(profile)]} hasChevron>
        <View style={styles.interests}>
          <InterestBadges interests={profile.sharedInterests} />
        </View>
      </ProfileSummary>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({ interests: { marginTop: spacing.sm } });
