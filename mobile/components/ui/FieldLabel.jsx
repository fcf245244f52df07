import Row from './Row';
import Text from './Text';

export default function FieldLabel({ label, detail, detailColor = 'textMuted' }) {
  return (
    <Row isSpread wraps>
      <Text variant="rowTitle">{label}</Text>
      {detail ? (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}
