import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { StateCard } from '../ui';
import HeaderGradient from './HeaderGradient';

export default function RecoveryView({ onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <HeaderGradient style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <StateCard
            illustration="construction"
            title={t('common.recovery.title')}
            message={t('common.recovery.message')}
            action={{ label: t('common.recovery.restart'), onPress: onRestart }}
          />
        </ScrollView>
      </SafeAreaView>
    </HeaderGradient>
  );
}

const createStyles = ({ spacing }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
