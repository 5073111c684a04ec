export const accountMessages = {
  invalid_credentials: 'That email and password don’t match.',
};
