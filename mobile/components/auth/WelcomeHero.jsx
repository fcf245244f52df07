import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Icon, Illustration, Row, Text } from '../ui';

export default function WelcomeHero() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <Row>
        <Icon name="home-heart" size={26} color="onHeader" />
        <Text variant="section" color="onHeader">
          {t('common.appName')}
        </Text>
      </Row>
      <Row>
        <Column fills gap="sm">
          <Text variant="title" color="onHeader">
            {t('auth.welcome.title')}
          </Text>
          <Text color="onHeader">{t('auth.welcome.message')}</Text>
        </Column>
        {!isLargeText && <Illustration name="houses" size={108} />}
      </Row>
    </>
  );
}
