import { findBestLap, isLapOnLayout, listRepresentativeLaps } from '@outlap/domain/analysis';
import { hasTierFeature } from '@outlap/domain/tiers';
import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { getSessionName } from '../config/labels';
import { selectEventBestLaps } from '../store/selectors/analysis';
import { getLapStatusLabel } from '../utils/analysisFormat';
import { joinParts } from '../utils/format';
import { formatCarLabel } from '../utils/scheduleFormat';
import { useTeam } from './useMember';
import { useRecords, useRecordsWhere } from './useRecords';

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

/** Returns the best laps of the event's other sessions as choices. They need season comparison. */
function useOtherSessionChoices({ id, eventId, carId }, layout) {
  const isIncluded = hasTierFeature(useTeam()?.tier, 'seasonComparison');
  const bestLaps = useSelector((state) => selectEventBestLaps(state, eventId), shallowEqual);
  const sessions = useRecordsWhere('session', 'eventId', eventId);
  const cars = useRecords('car');
  const members = useRecords('member');

  return useMemo(() => {
    function describeLap(lap) {
      const session = sessions.find((other) => other.id === lap.sessionId);
      const carLabel = formatCarLabel(cars.find((car) => car.id === session.carId));
      const driver = members.find((member) => member.id === session.driverMemberId);
      const name = getSessionName(session);
      const isOtherCar = session.carId !== carId && carLabel;
      return {
        lap,
        label: isOtherCar ? carLabel : name,
        detail: joinParts(isOtherCar ? `Best lap of ${name}` : 'Best lap', driver?.displayName),
      };
    }
    return bestLaps
      .filter((lap) => isIncluded && lap.sessionId !== id && isLapOnLayout(layout, lap))
      .map(describeLap);
  }, [isIncluded, bestLaps, sessions, cars, members, id, carId, layout]);
}

/**
 * Chooses the two laps of the charts: by default the best lap and a typical one. Each of `choices`,
 * `reference` and `compared` is `{ lap, label, detail }`.
 */
export function useLapSelection({ session, layout, laps }) {
  const [ids, setIds] = useState({});
  const otherChoices = useOtherSessionChoices(session, layout);

  const selection = useMemo(() => {
    const ownLaps = laps.filter((lap) =>
      layout ? isLapOnLayout(layout, lap) : lap.type === 'flying' && lap.traceKey,
    );
    const bestLap = findBestLap(ownLaps);
    const choices = [...ownLaps.map((lap) => describeOwnLap(lap, bestLap)), ...otherChoices];
    const findChoice = (id) => choices.find(({ lap }) => lap.id === id);
    const reference = findChoice(ids.reference) ?? findChoice((bestLap ?? ownLaps[0])?.id);
    // A session of one lap has only the other sessions to be compared with.
    const compared =
      findChoice(ids.compared) ??
      findChoice(findTypicalLap(ownLaps, reference?.lap)?.id) ??
      otherChoices[0];
    return { choices, reference, compared: compared === reference ? undefined : compared };
  }, [layout, laps, otherChoices, ids]);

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
