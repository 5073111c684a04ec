export const PREPARE_POST_JOB = 'prepare-post';
export const SEND_POST_EMAIL_JOB = 'send-post-email';
