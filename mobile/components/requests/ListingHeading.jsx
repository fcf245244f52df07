import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { getListingPhoto } from '../../utils/listingPhoto';
import { Column, Photo, Row, Text } from '../ui';

/** `listing` supplies the photo, and is null once the member may not see it. */
export default function ListingHeading({ listing, caption, title, isCompact }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const photo = listing ? getListingPhoto(listing) : { illustration: 'package' };

  return (
    <Row gap="md">
      {!isLargeText && <Photo {...photo} style={[styles.photo, isCompact && styles.compact]} />}
      <Column fills>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant={isCompact ? 'label' : 'rowTitle'}>{title}</Text>
      </Column>
    </Row>
  );
}

const createStyles = ({ radii }) => ({
  photo: { width: 52, height: 52, borderRadius: radii.input },
  compact: { width: 40, height: 40 },
});
