import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export default function DirectionsButton({ destination }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="walk"
      label={t('map.directions.title')}
      onPress={() => navigation.navigate('Directions', { destination })}
    />
  );
}
