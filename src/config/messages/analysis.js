export const analysisMessages = {
  corner_changed: 'A teammate changed this corner in the meantime. Check the map and try again.',
  different_track: 'Each session needs a valid lap on the same track layout.',
  model_timeout: 'The language model took too long to answer.',
  model_unavailable: 'The language model could not be reached.',
  model_ungrounded: 'The language model’s text didn’t match your data, so it was discarded.',
};
