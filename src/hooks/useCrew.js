import { useRecords } from './useRecords';

const compareNames = (a, b) => a.displayName.localeCompare(b.displayName);

/** Returns the active members who work at the track, those with `firstJobTitle` first. */
export function useCrew(firstJobTitle) {
  const getRank = (member) => Number(member.jobTitle !== firstJobTitle);
  return useRecords('member')
    .filter((member) => member.isActive && member.role !== 'sponsor')
    .sort((a, b) => getRank(a) - getRank(b) || compareNames(a, b));
}
