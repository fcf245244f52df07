import { ApiError } from '../../errors.js';
import * as queries from './queries.js';

export async function assertOrgMember({ db }, viewer, orgId) {
  if (!(await queries.selectMembership(db, orgId, viewer.id))) {
    throw new ApiError(403, 'not_org_member');
  }
}
