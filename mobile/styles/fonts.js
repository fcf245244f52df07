import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const FONTS = {
  JakartaRegular: PlusJakartaSans_400Regular,
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
  MaterialDesignIcons,
};
