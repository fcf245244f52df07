import { View } from 'react-native';
import { CardList, RadioRow, Text } from '../ui';
import BottomSheet from './BottomSheet';

/** One choice among `options`, each `{ value, label, detail?, icon? }`. Choosing closes the sheet. */
export default function ChoiceSheet({ isOpen, title, message, options, value, onChange, onClose }) {
  function handleSelect(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <View role="radiogroup" aria-label={title}>
        <CardList>
          {options.map(({ value: optionValue, ...rowProps }) => (
            <RadioRow
              key={optionValue}
              {...rowProps}
              isSelected={optionValue === value}
              onPress={() => handleSelect(optionValue)}
            />
          ))}
        </CardList>
      </View>
    </BottomSheet>
  );
}
