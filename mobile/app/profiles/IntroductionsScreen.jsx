import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { SkeletonRows, StateCard } from '../../components/ui';
import { IntroductionCard } from '../../components/vouches';
import { useListIntroductionsInfiniteQuery } from '../../services/api/vouches';

const renderIntroduction = ({ item }) => <IntroductionCard introduction={item} />;

export default function IntroductionsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListIntroductionsInfiniteQuery();

  return (
    <Screen title={t('vouches.introductions.title')} subtitle={t('vouches.introductions.subtitle')}>
      <ScreenList
        query={query}
        renderItem={renderIntroduction}
        skeleton={<SkeletonRows hasAvatars />}
        empty={
          <StateCard
            illustration="houses"
            title={t('vouches.introductions.empty')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
