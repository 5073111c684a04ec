import { formatLevel, formatSeconds } from '../../utils/mediaFormat';
import { Notice } from '../common';

function describeOutcome({ outcome, silences }, { silenceThresholdDb, minSilenceMs }) {
  const level = formatLevel(silenceThresholdDb);
  if (outcome === 'no_audio') {
    return {
      title: 'This video has no audio',
      message: 'There is no silence to find, so nothing is cut.',
    };
  }
  if (outcome === 'all_silent') {
    return {
      tone: 'warning',
      title: 'Silent from start to end',
      message: `All of it is below ${level}, so nothing is cut. Lower the threshold if the speech is very quiet.`,
    };
  }
  if (silences.length > 0) {
    return { title: 'Nothing to cut', message: 'You are keeping every silence.' };
  }
  return {
    title: 'Nothing to cut',
    message: `No pause stays below ${level} for ${formatSeconds(minSilenceMs)}. With an engine running, raise the threshold.`,
  };
}

/** Explains a trim plan that cuts nothing. */
export function TrimOutcomeNotice({ plan, options }) {
  return plan.outcome !== 'trimmed' && <Notice {...describeOutcome(plan, options)} />;
}
