import { hasPermission } from '@outlap/domain/access';
import { useSelector } from 'react-redux';
import { selectRecord, selectSignedInMember, selectTeam } from '../store/selectors/records';

/** Returns `{ id, teamId, role }`. useOwnMember has the name and job title. */
export function useSignedInMember() {
  return useSelector(selectSignedInMember);
}

/** Returns the signed-in member's record, or undefined until the first pull has arrived. */
export function useOwnMember() {
  return useSelector((state) => selectRecord(state, 'member', state.auth.member?.id));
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
