import { use } from 'react';
import { ProfileContext } from '../context/ProfileContext';

/** Returns the signed-in member's own profile (GET /me), or undefined on the signed-out screens. */
export const useMe = () => use(ProfileContext);
