import { ScreenList } from '../common';
import { SkeletonRows } from '../ui';
import ProfileRow from './ProfileRow';

const renderProfile = ({ item }) => <ProfileRow profile={item} />;

/** The neighbors who signed up for an event or a weekly ask. It takes the props of ScreenList. */
export default function GoingList(props) {
  return (
    <ScreenList renderItem={renderProfile} skeleton={<SkeletonRows hasAvatars />} {...props} />
  );
}
