import { LISTING_VISIBILITIES } from '@stoopside/domain/schemas/listings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListMyOrganizationsQuery } from '../../services/api/organizations';
import { ChoiceChips, Column, FieldLabel } from '../ui';

function ChoiceField(props) {
  return (
    <Column gap="sm">
      <FieldLabel label={props.label} />
      <ChoiceChips {...props} />
    </Column>
  );
}

/** The posting organization and the visibility, for a member of an organization. */
export default function ListingOrganizationFields({ form }) {
  const { t } = useTranslation();
  const [orgId, visibility] = useWatch({ control: form.control, name: ['orgId', 'visibility'] });
  const organizations = getListItems(useListMyOrganizationsQuery().currentData);

  function handleOrganizationChange(value) {
    form.setValue('orgId', value);
    if (value === null) {
      form.setValue('visibility', 'community');
    }
  }

  if (organizations.length === 0 && orgId === null) {
    return null;
  }
  return (
    <>
      <ChoiceField
        label={t('listings.compose.postAs')}
        options={[
          { value: null, label: t('listings.compose.myself') },
          ...organizations.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={orgId}
        onChange={handleOrganizationChange}
      />
      {orgId !== null && (
        <ChoiceField
          label={t('listings.compose.visibility')}
          options={LISTING_VISIBILITIES.map((value) => ({
            value,
            label: t(`listings.visibilities.${value}`),
          }))}
          value={visibility}
          onChange={(value) => form.setValue('visibility', value)}
        />
      )}
    </>
  );
}
