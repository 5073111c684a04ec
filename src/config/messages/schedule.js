export const scheduleMessages = {
  invalid_date_range: 'The end date must be on or after the start date.',
  nonexistent_time: ({ time }) => `The clocks skip ${time} on this day. Choose another time.`,
};
