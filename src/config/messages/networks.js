import { describeNetworkError } from '@outlap/domain/networks';

export const networkMessages = {
  network_failed: ({ network, reason }) => describeNetworkError({ network, code: reason }),
  link_expired: 'The sign-in took too long. Link the account again.',
};

export const UNAVAILABLE_CHOICE_HINTS = {
  no_page_access:
    'You can’t post on this Page. Ask its admin for Content access, and include the Page when you link again.',
  no_instagram_account:
    'This Page has no professional Instagram account. Connect one in the Page’s settings.',
};
