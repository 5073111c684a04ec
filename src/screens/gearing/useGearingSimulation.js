import {
  findMinBy,
  getLapDistanceM,
  isLapOnLayout,
  listCorners,
  listRepresentativeLaps,
} from '@outlap/domain/analysis';
import {
  listDriverRatios,
  prepareDrivenLap,
  rateCandidates,
  simulateGearing,
} from '@outlap/domain/gearing';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useLapTraces } from '../../hooks/useLapTraces';
import { selectLayout } from '../../store/selectors/analysis';
import {
  selectCandidates,
  selectFittedGearing,
  selectGearingSettings,
} from '../../store/selectors/gearing';
import { selectSessionLaps } from '../../store/selectors/laps';
import { isJsonEqual } from '../../utils/equality';

/** The best lap is often not the fastest on the straight, and the fastest one decides the gearing. */
function findTopSpeedLap(laps) {
  const representativeLaps = listRepresentativeLaps(laps);
  return findMinBy(
    representativeLaps.length > 0 ? representativeLaps : laps,
    (lap) => -lap.maxSpeedKph,
  );
}

function listLapCorners(layout, lap) {
  return listCorners(layout).map(({ number, startM, endM }) => ({
    number,
    startM: getLapDistanceM(layout, lap, startM),
    endM: getLapDistanceM(layout, lap, endM),
  }));
}

function simulateCandidates(candidates, drivenLap, options) {
  const results = candidates.map(({ gearing, invalidInput }) =>
    drivenLap && !invalidInput ? simulateGearing(drivenLap, gearing, options) : undefined,
  );
  const simulatedResults = results.filter(Boolean);
  const ratings = rateCandidates(simulatedResults, candidates[0].gearing.revLimit);
  return candidates.map((candidate, index) => ({
    ...candidate,
    result: results[index],
    rating: ratings[simulatedResults.indexOf(results[index])] ?? 'incomplete',
  }));
}

/** Loads the lap `lapId`, or else the session's fastest on the straight, and runs every candidate. */
export function useGearingSimulation(sessionId, lapId) {
  const sessionLaps = useSelector((state) => selectSessionLaps(state, sessionId));
  const laps = sessionLaps.filter((lap) => lap.traceKey);
  const topSpeedLap = findTopSpeedLap(laps);
  const lap = laps.find(({ id }) => id === lapId) ?? topSpeedLap;
  const layout = useSelector((state) => selectLayout(state, lap?.layoutId));
  const { traces, error, reload } = useLapTraces([lap]);
  const [trace] = traces;
  const inputs = useSelector((state) => selectCandidates(state, sessionId), isJsonEqual);
  const { isFirstGearLaunchOnly } = useSelector((state) => selectGearingSettings(state, sessionId));
  const fittedGearing = useSelector((state) => selectFittedGearing(state, sessionId), isJsonEqual);

  const drivenLap = useMemo(
    () =>
      trace &&
      prepareDrivenLap(trace, isLapOnLayout(layout, lap) ? listLapCorners(layout, lap) : []),
    [trace, layout, lap],
  );
  const driverRatios = useMemo(
    () => (drivenLap && fittedGearing ? listDriverRatios(drivenLap, fittedGearing) : []),
    [drivenLap, fittedGearing],
  );
  const candidates = useMemo(
    () => simulateCandidates(inputs, drivenLap, { driverRatios, isFirstGearLaunchOnly }),
    [inputs, drivenLap, driverRatios, isFirstGearLaunchOnly],
  );

  return { laps, lap, topSpeedLap, layout, drivenLap, fittedGearing, candidates, error, reload };
}
