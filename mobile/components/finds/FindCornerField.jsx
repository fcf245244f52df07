import { hasShortMapLink, parseLocationLink } from '@stoopside/domain/locationLink';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useToast } from '../../context/ToastContext';
import CornerPicker from '../map/CornerPicker';
import { Column, FieldLabel, Notice } from '../ui';

function getLinkFailure(text) {
  if (!text.trim()) {
    return 'emptyClipboard';
  }
  return hasShortMapLink(text) ? 'shortLink' : 'noCorner';
}

/** The composer's corner, from GPS, the map or a pasted link. */
export default function FindCornerField({ control, shouldLocate, hasInvalidLink }) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const showToast = useToast();
  const { field, fieldState } = useController({ control, name: 'corner' });
  const { value, onChange } = field;
  const [linkFailure, setLinkFailure] = useState(hasInvalidLink ? 'noCorner' : null);

  function handleChange(corner) {
    setLinkFailure(null);
    onChange(corner);
  }

  async function handlePaste() {
    const text = await system.readClipboard().catch(() => '');
    const coordinates = parseLocationLink(text);
    if (coordinates) {
      handleChange({ ...coordinates, label: '' });
      showToast(t('finds.link.pasted'));
    } else {
      setLinkFailure(getLinkFailure(text));
    }
  }

  return (
    <Column gap="sm">
      <FieldLabel
        label={t('finds.compose.corner')}
        action={{ icon: 'content-paste', label: t('finds.link.paste'), onPress: handlePaste }}
      />
      {linkFailure ? (
        <Notice
          icon="link-variant-off"
          title={t(`finds.link.${linkFailure}`)}
          message={t('finds.link.pickInstead')}
        />
      ) : null}
      <CornerPicker
        pinIcon="sofa"
        hint={t('finds.compose.anonymous')}
        value={value}
        onChange={handleChange}
        error={fieldState.error?.message ?? fieldState.error?.label?.message}
        shouldLocate={shouldLocate && !linkFailure}
      />
    </Column>
  );
}
