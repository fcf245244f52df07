import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { ListingTile } from '../cards';

export default function LikedListingTile({ listing, caption }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.outline, !isLargeText && styles.half]}>
      <ListingTile
        listing={listing}
        caption={caption}
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card + 1 },
  half: { flex: 1 },
});
