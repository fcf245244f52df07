import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAge } from '../../hooks/useAge';
import { useFormatters } from '../../hooks/useFormatters';
import { RowCard } from '../cards';
import ReportBadges from './ReportBadges';

const ILLUSTRATION_BY_TARGET_TYPE = {
  listing: 'package',
  find: 'chair',
  message: 'speechBalloon',
  event: 'calendar',
  organization: 'houses',
  profile: 'house',
};

export default function ReportRow({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormatters();
  const age = useAge(report.createdAt);
  const { id, targetType, snapshot, author } = report;
  const targetLabel = t(`moderation.targets.${targetType}`);

  return (
    <RowCard
      photo={{
        url: snapshot.photoUrls[0],
        illustration: ILLUSTRATION_BY_TARGET_TYPE[targetType],
        tintId: id,
      }}
      badges={<ReportBadges report={report} />}
      title={snapshot.title || snapshot.text || targetLabel}
      caption={[targetLabel, author && formatName(author), age].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
    />
  );
}
