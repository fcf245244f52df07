import { fromGridPoint, getCornerLabel } from '../../fakes/streetGrid';
import { isPermissionDenied } from '../settings';

const isDenied = isPermissionDenied('location');
const isApproximate = isPermissionDenied('preciseLocation');
// On Dean St, a few doors from Carlton Ave.
const coordinates = isDenied ? null : fromGridPoint({ column: 0.1, row: 0 });

export const location = {
  requestPosition: async () => ({ isDenied, isApproximate, coordinates }),
  watchPosition(onChange) {
    const timer = setTimeout(() => coordinates && onChange(coordinates));
    return () => clearTimeout(timer);
  },
  getStreetName: async (point) => getCornerLabel(point),
};
