import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { ActionSheet } from '../modals';
import { IconButton, Photo } from '../ui';

/** The raised button in the middle of the tab bar. */
export default function PostButton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const guardAction = useVouchGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="plus"
        label={t('common.post.label')}
        variant="primary"
        size={62}
        onPress={guardAction(() => setIsSheetOpen(true))}
        style={styles.button}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('common.post.title')}
        actions={[
          {
            leading: <Photo illustration="gift" tintId="green" style={styles.tile} />,
            label: t('common.post.give'),
            detail: t('common.post.giveDetail'),
            onPress: () => navigation.navigate('ComposeListing', { kind: 'give' }),
          },
          {
            leading: <Photo illustration="wave" tintId="orange" style={styles.tile} />,
            label: t('common.post.ask'),
            detail: t('common.post.askDetail'),
            onPress: () => navigation.navigate('ComposeListing', { kind: 'ask' }),
          },
          {
            leading: <Photo illustration="chair" tintId="blue" style={styles.tile} />,
            label: t('common.post.find'),
            detail: t('common.post.findDetail'),
            onPress: () => navigation.navigate('ComposeFind'),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const createStyles = ({ colors, radii, shadows }) => ({
  tile: { width: 60, height: 60, borderRadius: radii.input },
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
