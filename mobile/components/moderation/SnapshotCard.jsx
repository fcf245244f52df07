import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../hooks/useStyles';
import { Card, Column, Photo, Row, Text, Touchable } from '../ui';
import ReportBadges from './ReportBadges';

export default function SnapshotCard({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { title, text, photoUrls } = report.snapshot;
  const isErased = !title && !text && photoUrls.length === 0;

  return (
    <Card>
      <Row wraps gap="xs">
        <ReportBadges report={report} />
      </Row>
      {photoUrls.length > 0 && (
        <Row>
          {photoUrls.map((url, index) => (
            <Touchable
              key={index}
              style={styles.photoButton}
              aria-label={t('moderation.openPhoto', { number: index + 1 })}
              onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
            >
              <Photo url={url} tintId={url} style={styles.photo} />
            </Touchable>
          ))}
        </Row>
      )}
      <Column gap="xs">
        {title ? <Text variant="section">{title}</Text> : null}
        {text ? <Text selectable>{text}</Text> : null}
        <Text variant="caption" color="textMuted">
          {isErased ? t('moderation.snapshotErased') : t('moderation.snapshotCaption')}
        </Text>
      </Column>
    </Card>
  );
}

const createStyles = ({ radii }) => ({
  photoButton: { flex: 1 },
  photo: { height: 150, borderRadius: radii.input },
});
