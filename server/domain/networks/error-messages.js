import { NETWORK_LABELS } from './limits.js';

// The user's words for each failure of a delivery. The app and the server's emails both show them.
const MESSAGES_BY_CODE = {
  not_configured: (name) => `${name} isn’t set up on this server. Ask whoever runs it.`,
  not_linked: (name) => `No ${name} account is linked. An owner or admin can link one in Team.`,
  link_revoked: (name) => `${name} has ended the link. An owner or admin needs to link it again.`,
  permission_missing: (name) =>
    `Outlap isn’t allowed to post on ${name}. Link the account again and allow every permission.`,
  account_changed: (name) =>
    `The sponsor approved this post for another ${name} account, so they need to approve it again.`,
  unreachable: (name) => `${name} didn’t respond. Try again in a few minutes.`,
  rate_limited: (name) => `${name} is limiting how often this account can post. Try again later.`,
  daily_limit: (name) => `${name}’s daily posting limit has been reached. Try again tomorrow.`,
  inbox_full: (name) => `Five drafts are waiting in the ${name} inbox. Post or delete one first.`,
  account_restricted: (name) => `${name} has restricted this account. Open ${name} to see why.`,
  no_channel: (name) => `This Google account has no ${name} channel. Create one, then link again.`,
  app_not_audited: (name) =>
    `${name} hasn’t approved this server for public posts. Send the post to the ${name} inbox instead.`,
  privacy_unavailable: (name) =>
    `This ${name} account doesn’t offer that audience. Choose another.`,
  privacy_changed: (name) =>
    `${name} uploaded the video with another visibility than you chose. Change it in ${name} Studio.`,
  text_rejected: (name) => `${name} refused the title or caption. Edit the text and try again.`,
  media_rejected: (name) => `${name} couldn’t use this file. Try another clip or framing.`,
  duration_rejected: (name) => `${name} doesn’t take a video of this length on this account.`,
  copyright_claim: (name) =>
    `${name} blocked the video over a rights claim on its music or footage.`,
  policy_violation: (name) => `${name} refused the post under its content rules.`,
  duplicate_post: (name) => `${name} already has this post. Change it to post it again.`,
  sponsor_rejected: (name) =>
    `${name} couldn’t tag the sponsor. Check their account, or leave it out.`,
  media_fetch_failed: (name) =>
    `${name} couldn’t download the file from your Outlap server. Ask whoever runs it to check its public address.`,
  media_url_not_public: (name) =>
    `${name} downloads files from your Outlap server, which has no public HTTPS address. Ask whoever runs it.`,
  media_url_unverified: (name) =>
    `${name} hasn’t verified your Outlap server’s address, so it won’t download the file. Ask whoever runs it.`,
  upload_failed: (name) => `The upload to ${name} didn’t finish. Try again.`,
  outcome_unknown: (name) =>
    `${name} didn’t confirm the post, but it may be live. Check the account before you send it again.`,
};

/** Returns the user's words for the `code` of a failure on `network`. */
export function describeNetworkError({ network, code }) {
  const name = NETWORK_LABELS[network];
  return MESSAGES_BY_CODE[code]?.(name) ?? `${name} refused the request.`;
}
