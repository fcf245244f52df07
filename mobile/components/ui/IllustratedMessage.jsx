import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Celebration from './Celebration';
import Column from './Column';
import Photo from './Photo';
import Text from './Text';

// Leaves room for the text and its button.
const LARGE_TEXT_ILLUSTRATION_SIZE = 72;

/** A centered title and message under an optional illustration, which is `size` wide. */
export default function IllustratedMessage({ illustration, isCelebration, size, title, message }) {
  const styles = useStyles(createStyles);
  const width = useIsLargeText() ? LARGE_TEXT_ILLUSTRATION_SIZE : size;

  return (
    <Column gap="sm">
      {isCelebration && <Celebration illustration={illustration} size={width * 1.25} />}
      {illustration && !isCelebration && (
        <Photo
          illustration={illustration}
          tintId={illustration}
          style={[styles.illustration, { width, height: width }]}
        />
      )}
      <Text variant="section" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const createStyles = ({ spacing, radii }) => ({
  illustration: { alignSelf: 'center', marginBottom: spacing.sm, borderRadius: radii.round },
});
