import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useUpdateMeMutation } from '../../services/api/me';
import { CardList, MenuRow, SectionHeader, SwitchRow } from '../ui';
import BrowseRadiusSheet from './BrowseRadiusSheet';

export default function NeighborhoodSettings() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const me = useMe();
  const runMutation = useMutationRunner();
  const [updateMe] = useUpdateMeMutation();
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('settings.sections.neighborhood')} />
      <CardList>
        <MenuRow
          icon="map-search-outline"
          label={t('settings.radius.label')}
          detail={t('settings.radius.detail', { distance: formatDistance(me.browseRadiusM) })}
          onPress={() => setIsRadiusSheetOpen(true)}
        />
        <SwitchRow
          icon="account-heart-outline"
          label={t('settings.discoverable.label')}
          detail={t('settings.discoverable.detail')}
          value={me.isDiscoverable}
          onChange={(isDiscoverable) => runMutation(updateMe({ isDiscoverable }))}
        />
      </CardList>
      <BrowseRadiusSheet isOpen={isRadiusSheetOpen} onClose={() => setIsRadiusSheetOpen(false)} />
    </>
  );
}
