import { MAP_COLORS } from '../../styles/mapColors';
import IconPin from './IconPin';
import PositionDot from './PositionDot';

/** Returns the marker of the phone's position or, without one, of the home corner; see usePosition. */
export function createOriginMarker(t, { position, origin }) {
  if (position) {
    return {
      ...position,
      id: 'position',
      label: t('map.position'),
      renderPin: () => <PositionDot />,
    };
  }
  return {
    ...origin,
    id: 'home',
    label: t('map.home'),
    renderPin: () => <IconPin icon="home" backgroundColor={MAP_COLORS.home} size={32} />,
  };
}
