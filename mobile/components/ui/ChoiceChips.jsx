import Chip from './Chip';
import Row from './Row';

/** One choice among `options`, each `{ value, label, icon? }`. `label` names the group for a screen reader. */
export default function ChoiceChips({ label, options, value, onChange }) {
  return (
    <Row wraps role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
