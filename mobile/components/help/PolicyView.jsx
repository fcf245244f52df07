import { POLICIES } from '@stoopside/domain/policies';
import { useTranslation } from 'react-i18next';
import { HeroMessage, HeroScreen } from '../common';
import { CardList, InfoRow } from '../ui';
import ContactCard from './ContactCard';

/** A whole screen that shows the policy `name`: 'rules' or 'privacy'. */
export default function PolicyView({ name, illustration }) {
  const { i18n } = useTranslation();
  const { title, summary, sections } = POLICIES[i18n.language][name];

  return (
    <HeroScreen hero={<HeroMessage illustration={illustration} title={title} message={summary} />}>
      <CardList>
        {sections.map((section) => (
          <InfoRow key={section.icon} {...section} />
        ))}
      </CardList>
      <ContactCard />
    </HeroScreen>
  );
}
