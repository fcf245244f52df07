import { useNavigation } from '@react-navigation/native';

/**
 * Returns `pushScreen(name, params)`, for a screen that can open over another of the same name.
 * Elsewhere use `navigation.navigate`, which already ignores the second tap of a double tap.
 */
export function usePushScreen() {
  const navigation = useNavigation();

  return function pushScreen(name, params) {
    if (navigation.isFocused()) {
      navigation.push(name, params);
    }
  };
}
