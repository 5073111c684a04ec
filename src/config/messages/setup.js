import { formatFieldRange, getCatalogField } from '@outlap/domain/setup';

export const setupMessages = {
  invalid_field_value({ path, label }) {
    const field = getCatalogField(path);
    const rule = field?.isRangeEnforced ? `from ${formatFieldRange(field)}` : 'a number';
    return `${label} must be ${rule}. Correct it and save again.`;
  },
  sheet_too_large: 'This setup sheet is full. Shorten its notes and save again.',
  safety_content_changed:
    'The setup or the car changed after you checked it, so the sign-off doesn’t count. Check the car and sign again.',
  safety_incomplete: 'Every safety item must pass or be marked N/A, and no date may be expired.',
};
