import { useController } from 'react-hook-form';
import CornerPicker from './CornerPicker';

/** Edits a form's `lat` and `lng`. `emptyHint` replaces `hint` while they are undefined. */
export default function CoordinatesField({ control, label, hint, emptyHint, pinIcon }) {
  const { field: lat } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const corner = lat.value === undefined ? null : { lat: lat.value, lng: lng.value, label: '' };

  function handleChange(newCorner) {
    // The picker also reports a geocoded street name, which must not start a draft.
    if (newCorner.lat !== lat.value || newCorner.lng !== lng.value) {
      lat.onChange(newCorner.lat);
      lng.onChange(newCorner.lng);
    }
  }

  return (
    <CornerPicker
      label={label}
      hint={corner ? hint : emptyHint}
      pinIcon={pinIcon}
      hasName={false}
      value={corner}
      onChange={handleChange}
    />
  );
}
