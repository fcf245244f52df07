import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { PIN_TYPES } from '../../utils/pinTypes';
import { Chip, ScrollRow } from '../ui';

/** Narrows pins or rows to `selectedTypes`; with none selected, all show. It spans its parent's padding. */
export default function PinTypeChips({ types = Object.keys(PIN_TYPES), selectedTypes, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function toggleType(type) {
    onChange(
      selectedTypes.includes(type)
        ? selectedTypes.filter((other) => other !== type)
        : [...selectedTypes, type],
    );
  }

  return (
    <ScrollRow>
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`map.filters.${type}`)}
          icon={PIN_TYPES[type].icon}
          isSelected={selectedTypes.includes(type)}
          onPress={() => toggleType(type)}
          style={styles.chip}
        />
      ))}
    </ScrollRow>
  );
}

const createStyles = ({ shadows }) => ({ chip: { boxShadow: shadows.card } });
