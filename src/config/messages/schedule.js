export const scheduleMessages = {
  invalid_date_range: 'The end date must be on or after the start date.',
  nonexistent_time: ({ time }) => `The clocks skip ${time} on this day. Choose another time.`,
  session_has_sheet:
    'This session already has a setup sheet for its car. Add the other car to the session instead.',
};
