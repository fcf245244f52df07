import { useTranslation } from 'react-i18next';
import { useGoingToggle } from '../../hooks/events/useGoingToggle';
import { useSetOrgAskGoingMutation } from '../../services/api/orgAsks';
import { Button, Card, Row } from '../ui';
import GoingSummary from './GoingSummary';
import OrgAskHeading from './OrgAskHeading';

/** It names its organization unless `isOnOrgPage`. */
export default function OrgAskCard({ orgAsk: fetchedAsk, isOnOrgPage }) {
  const { t } = useTranslation();
  const [setOrgAskGoing, { isLoading }] = useSetOrgAskGoingMutation();
  const { currentItem: orgAsk, toggleGoing } = useGoingToggle(fetchedAsk, setOrgAskGoing);

  return (
    <Card>
      <OrgAskHeading orgAsk={orgAsk} isOnOrgPage={isOnOrgPage} />
      <Row stacksOnLargeText>
        <GoingSummary orgAsk={orgAsk} />
        <Button
          isCompact
          variant={orgAsk.isGoing ? 'secondary' : 'primary'}
          icon={orgAsk.isGoing ? 'check' : undefined}
          label={orgAsk.isGoing ? t('organizations.asks.joined') : t('organizations.asks.join')}
          accessibilityHint={orgAsk.isGoing ? t('events.withdraw.hint') : orgAsk.title}
          isLoading={isLoading}
          onPress={toggleGoing}
        />
      </Row>
    </Card>
  );
}
