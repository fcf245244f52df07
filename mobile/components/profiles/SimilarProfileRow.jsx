import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useProfileFormatters } from '../../hooks/useProfileFormatters';
import { useStyles } from '../../hooks/useStyles';
import { Card } from '../ui';
import InterestBadges from './InterestBadges';
import ProfileSummary from './ProfileSummary';

export default function SimilarProfileRow({ profile }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { formatProfileDistance } = useProfileFormatters();

  return (
    <Card onPress={() => navigation.push('NeighborProfile', { profileId: profile.id })}>
      <ProfileSummary profile={profile} details={[formatProfileDistance(profile)]} hasChevron>
        <View style={styles.interests}>
          <InterestBadges interests={profile.sharedInterests} />
        </View>
      </ProfileSummary>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({ interests: { marginTop: spacing.sm } });
