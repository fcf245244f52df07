import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Photo, Row, Text, Touchable } from '../ui';

/**
 * A list row. `photo` holds Photo props, `badges` go above the title and `children` under the caption.
 * `trailing` sits outside the row's button, so that it can be a button of its own.
 */
export default function RowCard({ photo, badges, title, caption, trailing, onPress, children }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Card style={[styles.card, !isLargeText && styles.sideBySide]}>
      <Touchable
        pressedScale={0.98}
        onPress={() => onPress()}
        style={[styles.button, !isLargeText && styles.sideBySide]}
      >
        <Photo {...photo} style={[styles.photo, isLargeText && styles.widePhoto]} />
        <Column fills style={styles.text}>
          {badges && (
            <Row wraps gap="xs">
              {badges}
            </Row>
          )}
          <Text variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : null}
          {children}
        </Column>
      </Touchable>
      {trailing}
    </Card>
  );
}

const createStyles = ({ spacing, radii }) => ({
  card: { gap: spacing.sm, padding: 10 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 80, gap: spacing.md },
  photo: { width: 80, height: 80, borderRadius: radii.input },
  widePhoto: { width: '100%', height: 150 },
  text: { gap: 2 },
});
