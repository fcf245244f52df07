import { Image } from 'expo-image';
import { ILLUSTRATIONS } from '../../styles/illustrations';

export default function Illustration({ name, size }) {
  return (
    <Image
      aria-hidden
      source={ILLUSTRATIONS[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
