import { View } from 'react-native';
import { BottomSheet } from '../modals';
import { CardList, Icon, MenuRow, Text } from '../ui';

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
            <MenuRow
              key={optionValue}
              {...rowProps}
              role="radio"
              aria-checked={optionValue === value}
              trailing={
                optionValue === value ? (
                  <Icon name="check-circle" size={24} color="primary" />
                ) : (
                  <Icon name="circle-outline" size={24} color="inputBorder" />
                )
              }
              onPress={() => handleSelect(optionValue)}
            />
          ))}
        </CardList>
      </View>
    </BottomSheet>
  );
}
