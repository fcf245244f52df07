import { useNavigation } from '@react-navigation/native';
import { isFindLive } from '@stoopside/domain/finds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import FindTile from '../finds/FindTile';
import { ScrollRow } from '../ui';
import BoardSection from './BoardSection';

export default function BoardFinds({ finds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const now = useNow();
  const liveFinds = finds.filter((find) => isFindLive(find, now));

  return (
    <BoardSection
      title={t('board.finds')}
      action={{ label: t('board.map'), onPress: () => navigation.setParams({ tab: 'finds' }) }}
    >
      {liveFinds.length > 0 && (
        <ScrollRow gap="md">
          {liveFinds.map((find) => (
            <View key={find.id} style={isLargeText ? styles.wideTile : styles.tile}>
              <FindTile find={find} />
            </View>
          ))}
        </ScrollRow>
      )}
    </BoardSection>
  );
}

const createStyles = () => ({ tile: { width: 160 }, wideTile: { width: 240 } });
