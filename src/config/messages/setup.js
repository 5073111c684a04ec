export const setupMessages = {
  sheet_too_large: 'This setup sheet is full. Shorten its notes and save again.',
  safety_content_changed:
    'The setup or the car changed after you checked it, so the sign-off doesn’t count. Check the car and sign again.',
  safety_incomplete: 'Every safety item must pass or be marked N/A, and no date may be expired.',
};
