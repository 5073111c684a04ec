import { findBestLap, isLapOnLayout, listRepresentativeLaps } from '@outlap/domain/analysis';
import { hasTierFeature } from '@outlap/domain/tiers';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { getSessionName } from '../config/labels';
import { selectSessionEntries } from '../store/selectors/analysisEntries';
import { getLapStatusLabel } from '../utils/analysisFormat';
import { joinParts } from '../utils/format';
import { useTeam } from './useMember';

/** The median of the other representative laps, or else the fastest other lap. */
function findTypicalLap(laps, referenceLap) {
  const listOthers = (candidates) =>
    candidates.filter((lap) => lap !== referenceLap).sort((a, b) => a.timeMs - b.timeMs);
  const otherLaps = listOthers(listRepresentativeLaps(laps));
  return otherLaps[Math.floor(otherLaps.length / 2)] ?? listOthers(laps)[0];
}

const describeOwnLap = (lap, bestLap) => ({
  lap,
  label: `Lap ${lap.number}`,
  detail: lap === bestLap ? 'Best lap' : getLapStatusLabel(lap),
});

const describeOtherSession = ({ session, car, driver, bestLap }) => ({
  lap: bestLap,
  label: car ? `No. ${car.number}` : getSessionName(session),
  detail: joinParts(`Best lap of ${getSessionName(session)}`, driver?.displayName),
});

/**
 * Chooses the two laps of the charts: by default the best lap and a typical one. Each of `choices`,
 * `reference` and `compared` is `{ lap, label, detail }`. With season comparison, the choices
 * include the best laps of the event's other sessions.
 */
export function useLapSelection({ session, layout, laps }) {
  const [ids, setIds] = useState({});
  const entries = useSelector(selectSessionEntries);
  const canUseOtherSessions = hasTierFeature(useTeam()?.tier, 'seasonComparison');

  const selection = useMemo(() => {
    const ownLaps = laps.filter((lap) =>
      layout ? isLapOnLayout(layout, lap) : lap.type === 'flying' && lap.traceKey,
    );
    const bestLap = findBestLap(ownLaps);
    const otherEntries = entries.filter(
      (entry) =>
        canUseOtherSessions &&
        entry.session.eventId === session.eventId &&
        entry.session.id !== session.id &&
        isLapOnLayout(layout, entry.bestLap),
    );
    const choices = [
      ...ownLaps.map((lap) => describeOwnLap(lap, bestLap)),
      ...otherEntries.map(describeOtherSession),
    ];
    const findChoice = (id) => choices.find(({ lap }) => lap.id === id);
    const reference = findChoice(ids.reference) ?? findChoice((bestLap ?? ownLaps[0])?.id);
    const compared =
      findChoice(ids.compared) ?? findChoice(findTypicalLap(ownLaps, reference?.lap)?.id);
    return { choices, reference, compared: compared === reference ? undefined : compared };
  }, [session, layout, laps, entries, canUseOtherSessions, ids]);

  // Picking the lap that the other side shows swaps the two.
  function selectLap(side, otherSide, id) {
    const [ownId, otherId] = [side, otherSide].map((name) => selection[name]?.lap.id);
    setIds({ [side]: id, [otherSide]: id === otherId ? ownId : otherId });
  }

  return {
    ...selection,
    selectReference: (id) => selectLap('reference', 'compared', id),
    selectCompared: (id) => selectLap('compared', 'reference', id),
    compareWithBest: (id) => setIds({ compared: id }),
  };
}
