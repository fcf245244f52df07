import Icon from './Icon';
import MenuRow from './MenuRow';

/** A row of a CardList inside a view with the role 'radiogroup'. Other props go to MenuRow. */
export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <MenuRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      }
      {...rowProps}
    />
  );
}
