import { hasPermission } from '@outlap/domain/access';
import { useSelector } from 'react-redux';
import { selectSignedInMember, selectTeam } from '../store/selectors/records';

/** Returns `{ id, teamId, role }`. The name and job title are in the `member` record. */
export function useSignedInMember() {
  return useSelector(selectSignedInMember);
}

export function usePermission(permission) {
  return useSelector((state) => {
    const member = selectSignedInMember(state);
    return member !== null && hasPermission(member, permission);
  });
}

/** Is undefined until the first pull has arrived. */
export function useTeam() {
  return useSelector(selectTeam);
}
