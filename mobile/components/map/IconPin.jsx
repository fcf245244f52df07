import { PIN_COLOR_BY_TYPE } from '../../styles/mapColors';
import { Icon } from '../ui';
import PinFrame from './PinFrame';

export default function IconPin({ icon, backgroundColor = PIN_COLOR_BY_TYPE.find, size = 40 }) {
  return (
    <PinFrame style={{ width: size, height: size, backgroundColor }}>
      <Icon name={icon} size={size / 2} color="onHeader" />
    </PinFrame>
  );
}
