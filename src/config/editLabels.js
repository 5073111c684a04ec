/** What users call the record of each entity that they can edit. */
export const ENTITY_NOUNS = {
  team: 'team',
  member: 'member',
  car: 'car',
  event: 'event',
  session: 'session',
  setupSheet: 'setup sheet',
  safetySignOff: 'safety sign-off',
  setupField: 'setup field',
  setupFieldVisibility: 'setup field setting',
  trackLayout: 'track layout',
  telemetryFile: 'logger file',
  lap: 'lap',
  debrief: 'debrief',
  cornerRating: 'corner rating',
  cornerNote: 'corner note',
  actionItem: 'job',
  mediaAsset: 'media',
  clipMarker: 'clip marker',
  watermarkSettings: 'watermark setting',
  post: 'post',
  postIntent: 'publishing request',
  postReview: 'decision on a post',
};

/** Titles of the ops that act on a post, by their `type` or `decision`. */
export const POST_COMMAND_TITLES = {
  postIntent: {
    requestApproval: 'Post sent to its sponsor',
    schedule: 'Post to publish',
    withdraw: 'Withdrawn post',
    stop: 'Stopped post',
    retry: 'Retried post',
  },
  postReview: { approve: 'Approval', reject: 'Rejection' },
};

/** These name the content that a person saw, so they are made again and never sent again. */
export const ATTESTATION_ENTITIES = ['safetySignOff', 'postIntent', 'postReview'];

/** Payload fields that users typed, which they can correct in a refused edit. */
export const TYPED_FIELD_LABELS = {
  number: 'Number',
  name: 'Name',
  displayName: 'Name',
  label: 'Label',
  track: 'Track',
  startDate: 'Start date',
  endDate: 'End date',
  transport: 'Transport',
  paddockSpot: 'Paddock spot',
  hotel: 'Hotel',
  logistics: 'Notes',
  chassisId: 'Chassis ID',
  make: 'Make',
  model: 'Model',
  trim: 'Trim',
  tireSet: 'Tire set',
  text: 'Text',
  caption: 'Caption',
  comment: 'Comment',
};

/** Payload fields that hold a rating, a quantity or a choice. */
export const CHOSEN_FIELD_LABELS = {
  corner: 'Corner',
  entryBalance: 'Entry balance',
  midBalance: 'Mid-corner balance',
  exitBalance: 'Exit balance',
  entryInput: 'On entry',
  midInput: 'Mid-corner',
  exitInput: 'On exit',
  hasLockUp: 'Lock-up',
  hasWheelspin: 'Wheelspin',
  hasBottoming: 'Bottoming',
  hasSnap: 'Snap',
  trackCondition: 'Surface',
  wind: 'Wind',
  traffic: 'Traffic',
  airTemperatureC: 'Air temperature',
  trackTemperatureC: 'Track temperature',
  fuelLiters: 'Fuel',
  balanceTrend: 'Balance over the run',
  limitation: 'Biggest limitation',
  confidence: 'Confidence',
  grip: 'Grip',
  brakingStability: 'Braking stability',
  traction: 'Traction',
  curbRiding: 'Curb riding',
  verdict: 'Verdict',
  decision: 'Decision',
  gridTime: 'Grid time',
  scheduledAt: 'Time',
  durationMin: 'Minutes',
  jobTitle: 'Job title',
  year: 'Year',
  isDone: 'Done',
};
