import { useStyles } from '../../hooks/useStyles';
import { Column, Icon, Row, Text } from '../ui';

/** A tinted, titled section of a request card. */
export default function CardPanel({ icon, title, children }) {
  const styles = useStyles(createStyles);

  return (
    <Column gap="sm" style={styles.panel}>
      <Row gap="xs">
        <Icon name={icon} size={16} color="textMuted" />
        <Column fills>
          <Text variant="captionStrong" color="textMuted">
            {title}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  panel: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
});
