import { useStyles } from '../../hooks/useStyles';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** `action` holds the props of a text Button beside the label. */
export default function FieldLabel({ label, detail, detailColor = 'textMuted', action }) {
  const styles = useStyles(createStyles);

  return (
    <Row isSpread wraps>
      <Text variant="rowTitle">{label}</Text>
      {detail ? (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  action: { maxWidth: '100%', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
