import { useSelector } from 'react-redux';
import { useGetMeQuery } from '../../services/api/me';

function getPhase(isSignedIn, profile) {
  if (!isSignedIn) {
    return 'signedOut';
  }
  if (!profile) {
    return 'loading';
  }
  if (profile.isSuspended) {
    return 'suspended';
  }
  const isOnboarded = profile.username !== null && profile.homeLat !== null && profile.acceptsRules;
  return isOnboarded ? 'member' : 'onboarding';
}

/** The phase follows GET /me, so that onboarding resumes after a restart. */
export function useSession() {
  const isSignedIn = useSelector((state) => state.auth.token !== null);
  const { currentData: profile } = useGetMeQuery(undefined, { skip: !isSignedIn });
  return { phase: getPhase(isSignedIn, profile), profile };
}
