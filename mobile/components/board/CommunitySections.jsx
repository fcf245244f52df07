import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EventRow from '../events/EventRow';
import OrganizationRow from '../organizations/OrganizationRow';
import OrgAskCard from '../organizations/OrgAskCard';
import SimilarProfileRow from '../profiles/SimilarProfileRow';
import { CardList, MenuRow } from '../ui';
import IntroductionCard from '../vouches/IntroductionCard';
import BoardSection from './BoardSection';

export default function CommunitySections({ sections }) {
  const { orgAsks, events, neighbors, introductions, organizations } = sections;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createSeeAllAction = (onPress) => ({ label: t('common.seeAll'), onPress });
  const openOrganizations = () => navigation.navigate('Organizations');

  return (
    <>
      <BoardSection title={t('board.orgAsks')}>
        {orgAsks.map((orgAsk) => (
          <OrgAskCard key={orgAsk.id} orgAsk={orgAsk} />
        ))}
      </BoardSection>
      <BoardSection
        title={t('board.events')}
        action={createSeeAllAction(() => navigation.setParams({ tab: 'events' }))}
      >
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </BoardSection>
      <BoardSection
        title={t('board.neighbors')}
        action={createSeeAllAction(() => navigation.navigate('SimilarNeighbors'))}
      >
        {neighbors.map((profile) => (
          <SimilarProfileRow key={profile.id} profile={profile} />
        ))}
      </BoardSection>
      <BoardSection
        title={t('board.introductions')}
        action={createSeeAllAction(() => navigation.navigate('Introductions'))}
      >
        {introductions.map((introduction) => (
          <IntroductionCard key={introduction.id} introduction={introduction} />
        ))}
      </BoardSection>
      <BoardSection
        title={t('board.organizations')}
        action={organizations.length > 0 && createSeeAllAction(openOrganizations)}
      >
        {organizations.map((organization) => (
          <OrganizationRow key={organization.id} organization={organization} />
        ))}
        {organizations.length === 0 && (
          <CardList>
            <MenuRow
              icon="account-group-outline"
              label={t('board.noOrganizations.title')}
              detail={t('board.noOrganizations.message')}
              onPress={openOrganizations}
            />
          </CardList>
        )}
      </BoardSection>
    </>
  );
}
