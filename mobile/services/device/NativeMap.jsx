export { default } from 'react-native-maps';

export const isMapAvailable = () => true;
