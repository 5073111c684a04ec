import { useState } from 'react';
import { getErrorMessage } from '../config/messages';

const FIELD_BY_ERROR_CODE = {
  email_taken: 'email',
  invalid_invite: 'inviteCode',
  already_member: 'inviteCode',
  invalid_reset_code: 'code',
  wrong_password: 'currentPassword',
};

/**
 * For account forms, which show the server's refusal inline. Returns `{ submit, error, isSubmitting }`.
 * `submit(action)` runs one action at a time; a refusal that concerns a field goes to that field.
 */
export function useSubmit(form) {
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submit(action) {
    if (isSubmitting) {
      return;
    }
    setError(null);
    setIsSubmitting(true);
    try {
      await action();
    } catch (refusal) {
      const fieldName = FIELD_BY_ERROR_CODE[refusal.code];
      if (fieldName) {
        form.setError(fieldName, { message: getErrorMessage(refusal) });
      } else {
        setError(refusal);
      }
    } finally {
      setIsSubmitting(false);
    }
  }

  return { submit, error, isSubmitting };
}
