import { useTranslation } from 'react-i18next';
import { HeroMessage, HeroScreen } from '../../components/common';
import { ContactCard, FaqItem, RulesRow } from '../../components/help';
import { CardList, MenuRow, SectionHeader, Text } from '../../components/ui';

const FAQ_TOPICS = [
  'cost',
  'vouch',
  'request',
  'meeting',
  'finds',
  'location',
  'readOnly',
  'block',
  'leaving',
];

export default function HelpScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <HeroScreen
      hero={
        <HeroMessage
          illustration="lightBulb"
          title={t('help.heading')}
          message={t('help.message')}
        />
      }
    >
      <SectionHeader title={t('help.faqTitle')} />
      <CardList>
        {FAQ_TOPICS.map((topic) => (
          <FaqItem
            key={topic}
            question={t(`help.faq.${topic}.question`)}
            answer={t(`help.faq.${topic}.answer`)}
          />
        ))}
      </CardList>
      <SectionHeader title={t('help.contact.title')} />
      <ContactCard />
      <SectionHeader title={t('help.about')} />
      <CardList>
        <RulesRow />
        <MenuRow
          icon="lock-outline"
          label={t('help.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </CardList>
      <Text variant="caption" color="textMuted" isCentered>
        {t('help.credits')}
      </Text>
    </HeroScreen>
  );
}
