import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { MenuButton } from '../modals';

/** The header button that offers Report and Block. */
export default function ProfileMenuButton({ profile }) {
  const actions = useSafetyActions({ targetType: 'profile', targetId: profile.id, profile });

  return <MenuButton variant="header" title={profile.displayName} actions={actions} />;
}
