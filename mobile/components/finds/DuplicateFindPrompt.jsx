import { useNavigation } from '@react-navigation/native';
import { isFindLive } from '@stoopside/domain/finds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { getListItems } from '../../services/api/api';
import { useConfirmFindMutation, useListFindsInfiniteQuery } from '../../services/api/finds';
import { getFindPhoto } from '../../utils/findPhoto';
import { RowCard } from '../cards';
import { Button, Column, Row, Text } from '../ui';

const DUPLICATE_RADIUS_M = 50;

/** Asks about each live find near `corner` except `ownFindId`. "Yes" counts as "Still there" and calls `onConfirm`. */
export default function DuplicateFindPrompt({ corner, ownFindId, onConfirm }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const guardAction = useVouchGuard();
  const runMutation = useMutationRunner();
  const now = useNow();
  const [confirmFind, { isLoading }] = useConfirmFindMutation();
  const [excludedIds, setExcludedIds] = useState([ownFindId]);
  const { currentData } = useListFindsInfiniteQuery({
    lat: corner.lat,
    lng: corner.lng,
    radiusM: DUPLICATE_RADIUS_M,
  });
  const find = getListItems(currentData).find(
    (item) => isFindLive(item, now) && !excludedIds.includes(item.id),
  );
  const age = useAge(find?.spottedAt);

  if (!find) {
    return null;
  }

  async function handleConfirm() {
    const { error } = await runMutation(confirmFind(find.id), t('finds.detail.confirmThanks'));
    if (!error) {
      onConfirm(find);
    }
  }

  return (
    <Column gap="sm" aria-live="polite" style={styles.panel}>
      <Column>
        <Text variant="rowTitle" color="onAccentSoft">
          {t('finds.duplicate.title')}
        </Text>
        <Text variant="caption" color="onAccentSoft">
          {t('finds.duplicate.message')}
        </Text>
      </Column>
      <RowCard
        photo={getFindPhoto(find)}
        title={find.title}
        caption={t('finds.detail.spotted', { age })}
        onPress={() => navigation.navigate('FindDetail', { findId: find.id })}
      />
      <Row stacksOnLargeText>
        <Button
          variant="surface"
          isCompact
          fills
          label={t('finds.duplicate.no')}
          onPress={() => setExcludedIds([...excludedIds, find.id])}
        />
        <Button
          variant="surface"
          isCompact
          fills
          label={t('finds.duplicate.yes')}
          isLoading={isLoading}
          onPress={guardAction(handleConfirm)}
        />
      </Row>
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) => ({
  panel: { padding: spacing.md, borderRadius: radii.sheet, backgroundColor: colors.accentSoft },
});
