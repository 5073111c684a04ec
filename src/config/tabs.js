/** The bottom tabs in order. `rootRoute` names a tab's first screen, whose permission shows it. */
export const TABS = [
  { name: 'EventsTab', rootRoute: 'Events', label: 'Events', icon: 'flag' },
  { name: 'CarsTab', rootRoute: 'Cars', label: 'Cars', icon: 'car-sport' },
  { name: 'MediaTab', rootRoute: 'Media', label: 'Media', icon: 'film' },
  { name: 'AnalysisTab', rootRoute: 'Analysis', label: 'Analysis', icon: 'analytics' },
  { name: 'TeamTab', rootRoute: 'Team', label: 'Team', icon: 'people' },
  {
    name: 'ApprovalsTab',
    rootRoute: 'Approvals',
    label: 'Approvals',
    icon: 'checkmark-done-circle',
  },
  { name: 'SponsorMediaTab', rootRoute: 'SponsorMedia', label: 'Media', icon: 'film' },
];
