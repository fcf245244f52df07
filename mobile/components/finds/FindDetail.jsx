import { useTranslation } from 'react-i18next';
import { useFindActions } from '../../hooks/finds/useFindActions';
import { useFindSharing } from '../../hooks/finds/useFindSharing';
import { useAge } from '../../hooks/useAge';
import { OfflineBanner, PhotoScreen } from '../common';
import DirectionsButton from '../map/DirectionsButton';
import DirectionsCard from '../map/DirectionsCard';
import { Button, CardList, Column, MenuRow, Notice, Row, Text } from '../ui';
import FindToolbar from './FindToolbar';
import TimeLeftCard from './TimeLeftCard';

export default function FindDetail({ find, onRefresh }) {
  const { t } = useTranslation();
  const age = useAge(find.spottedAt);
  const { confirmButton, goneButton, restoreButton } = useFindActions(find);
  const { shareCornerAction } = useFindSharing(find);
  const { id, title, cornerLabel, lat, lng } = find;
  const destination = { type: 'find', id, name: title, cornerLabel, lat, lng };

  return (
    <PhotoScreen
      photoUrls={find.photoUrls}
      tintId={id}
      actions={<FindToolbar find={find} />}
      footer={
        find.goneAt ? (
          <Button icon="restore" {...restoreButton} />
        ) : (
          <DirectionsButton destination={destination} />
        )
      }
      onRefresh={onRefresh}
    >
      <OfflineBanner />
      <Column>
        <Text variant="title">{title}</Text>
        <Text color="textMuted">
          {find.isMine
            ? t('finds.detail.spottedByMe', { age })
            : t('finds.detail.spotted', { age })}
        </Text>
      </Column>
      {find.goneAt ? (
        <Notice
          icon="eye-off-outline"
          title={
            find.isReportedGone ? t('finds.detail.reportedGone') : t('finds.detail.markedGone')
          }
          message={t('finds.detail.goneMessage')}
        />
      ) : (
        <TimeLeftCard find={find} />
      )}
      <DirectionsCard destination={destination} />
      {!find.goneAt && (
        <Row gap="md" stacksOnLargeText>
          <Button icon="eye-check-outline" variant="secondary" isCompact fills {...confirmButton} />
          <Button icon="eye-off-outline" variant="secondary" isCompact fills {...goneButton} />
        </Row>
      )}
      <CardList>
        <MenuRow {...shareCornerAction} trailing={null} />
      </CardList>
    </PhotoScreen>
  );
}
