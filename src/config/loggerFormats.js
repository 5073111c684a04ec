export const DIALECT_LABELS = {
  xrk: 'AiM XRK',
  xrz: 'AiM XRZ',
  aimCsv: 'AiM CSV',
  vbox: 'VBOX',
  raceCapture: 'RaceCapture',
  motecLd: 'MoTeC LD',
  motecCsv: 'MoTeC CSV',
  raceChronoCsv: 'RaceChrono',
  trackAddictCsv: 'TrackAddict',
  lapLegendCsv: 'Lap Legend',
  harrysCsv: 'Harry’s LapTimer',
  raceBoxCsv: 'RaceBox',
  alfanoCsv: 'Alfano',
  genericCsv: 'CSV',
  gpx: 'GPX',
  nmea: 'NMEA',
};

export const CHANNEL_LABELS = { rpm: 'RPM', brake: 'Brake', throttle: 'Throttle', gear: 'Gear' };

export const SUPPORTED_LOGGERS = [
  { icon: 'speedometer-outline', title: 'AiM and MoTeC', subtitle: 'XRK, XRZ, LD and CSV exports' },
  {
    icon: 'hardware-chip-outline',
    title: 'VBOX, RaceCapture, RaceBox, Alfano',
    subtitle: 'VBO, LOG and CSV',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Lap timer apps',
    subtitle: 'RaceChrono, TrackAddict, Harry’s LapTimer and Lap Legend, as CSV',
  },
  {
    icon: 'navigate-outline',
    title: 'Any GPS logger',
    subtitle: 'GPX, NMEA, or a CSV with time, latitude and longitude',
  },
];
