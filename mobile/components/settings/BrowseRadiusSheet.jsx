import { MAX_BROWSE_RADIUS_M, MIN_BROWSE_RADIUS_M } from '@stoopside/domain/limits';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useUpdateMeMutation } from '../../services/api/me';
import { ChoiceSheet } from '../modals';

const BROWSE_RADII_M = [MIN_BROWSE_RADIUS_M, 1600, 3200, 4800, MAX_BROWSE_RADIUS_M];

export default function BrowseRadiusSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { formatDistance, formatWalkTime } = useFormatters();
  const me = useMe();
  const runMutation = useMutationRunner();
  const [updateMe] = useUpdateMeMutation();

  return (
    <ChoiceSheet
      isOpen={isOpen}
      title={t('settings.radius.title')}
      message={t('settings.radius.message')}
      options={BROWSE_RADII_M.map((radiusM) => ({
        value: radiusM,
        label: formatDistance(radiusM),
        detail: formatWalkTime(radiusM),
      }))}
      value={me.browseRadiusM}
      onChange={(browseRadiusM) => runMutation(updateMe({ browseRadiusM }))}
      onClose={onClose}
    />
  );
}
