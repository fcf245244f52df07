import { MIN_QUERY_LENGTH } from '@stoopside/domain/schemas/search';
import { countCharacters } from '@stoopside/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState, Screen, ScreenScroll } from '../../components/common';
import { MemberCandidateRow } from '../../components/organizations';
import { Column, SearchField, SkeletonRows, StateCard } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStyles } from '../../hooks/useStyles';
import { useSearchMemberCandidatesQuery } from '../../services/api/organizations';

export default function AddOrgMemberScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { orgId } = route.params;
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const canSearch = countCharacters(searchText) >= MIN_QUERY_LENGTH;
  const searchQuery = useSearchMemberCandidatesQuery({ orgId, searchText }, { skip: !canSearch });

  const renderCandidates = ({ items }) =>
    items.length > 0 ? (
      <Column gap="md">
        {items.map((profile) => (
          <MemberCandidateRow key={profile.id} orgId={orgId} profile={profile} />
        ))}
      </Column>
    ) : (
      <StateCard
        illustration="magnifier"
        title={t('organizations.members.noMatchTitle')}
        message={t('organizations.members.noMatchMessage')}
      />
    );

  return (
    <Screen
      title={t('organizations.members.add')}
      headerContent={
        <View style={styles.search}>
          <SearchField
            label={t('organizations.members.search')}
            value={typedText}
            autoCorrect={false}
            autoFocus
            onChangeText={setTypedText}
          />
        </View>
      }
    >
      <ScreenScroll>
        {canSearch ? (
          <QueryState query={searchQuery} skeleton={<SkeletonRows count={3} hasAvatars />}>
            {renderCandidates}
          </QueryState>
        ) : (
          <StateCard
            illustration="handshake"
            title={t('organizations.members.searchTitle')}
            message={t('organizations.members.searchMessage')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
