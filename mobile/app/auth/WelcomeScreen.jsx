import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewListingSheet, WelcomeHero } from '../../components/auth';
import { ListingTile, SkeletonTiles } from '../../components/cards';
import { HeroScreen, QueryState } from '../../components/common';
import { Button, Grid, Row, SectionHeader, StateCard } from '../../components/ui';
import { useListPreviewQuery } from '../../services/api/listings';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const previewQuery = useListPreviewQuery();
  const [openListing, setOpenListing] = useState(null);
  const handleJoin = () => navigation.navigate('EmailEntry', { isJoining: true });
  const handleSignIn = () => navigation.navigate('EmailEntry', { isJoining: false });

  return (
    <HeroScreen
      leading={null}
      hero={<WelcomeHero />}
      onRefresh={previewQuery.refetch}
      footer={
        <Row gap="md" stacksOnLargeText>
          <Button label={t('auth.signIn')} variant="secondary" onPress={handleSignIn} />
          <Button label={t('auth.join')} fills onPress={handleJoin} />
        </Row>
      }
    >
      <SectionHeader title={t('auth.welcome.recent')} />
      <QueryState query={previewQuery} skeleton={<SkeletonTiles />}>
        {({ items }) =>
          items.length === 0 ? (
            <StateCard
              illustration="seedling"
              title={t('auth.welcome.emptyTitle')}
              message={t('auth.welcome.emptyMessage')}
            />
          ) : (
            <Grid>
              {items.map((listing) => (
                <ListingTile
                  key={listing.id}
                  listing={listing}
                  onPress={() => setOpenListing(listing)}
                />
              ))}
            </Grid>
          )
        }
      </QueryState>
      <Button
        label={t('auth.welcome.help')}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Help')}
      />
      {openListing && (
        <PreviewListingSheet
          listing={openListing}
          onJoin={handleJoin}
          onClose={() => setOpenListing(null)}
        />
      )}
    </HeroScreen>
  );
}
