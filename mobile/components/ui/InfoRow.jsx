import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import Column from './Column';
import IconCircle from './IconCircle';
import Row from './Row';
import Text from './Text';

/** A row of a CardList that explains one point in a paragraph, or with `isCompact` in a caption. */
export default function InfoRow({ icon, tone, title, text, isCompact }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md" style={isCompact ? styles.compact : styles.regular}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} />}
      <Column fills>
        <Text role="heading" variant={isCompact ? 'label' : 'rowTitle'}>
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="textMuted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  regular: { alignItems: 'flex-start', padding: spacing.lg },
  compact: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
