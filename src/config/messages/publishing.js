const STATE_MESSAGES = {
  draft: 'This post is a draft again.',
  awaiting_approval: 'This post is with its sponsor. Withdraw it first.',
  scheduled: 'This post is scheduled. Withdraw it first.',
  publishing: 'This post is already going out.',
  published: 'This post has already been published.',
  failed: 'This post has failed. Retry it, or move it back to drafts.',
};

export const publishingMessages = {
  approval_required: 'This post can’t be scheduled or published until its sponsor approves it.',
  sponsor_unavailable: 'The post’s sponsor is no longer a sponsor of this team.',
  post_changed: 'The post changed in the meantime. Check it, then try again.',
  post_live: 'This post is live on a network, or may be, so it stays as it is.',
  post_state: ({ state }) => STATE_MESSAGES[state],
  post_incomplete: ({ issues }) => issues[0].message,
  review_stale: 'The team changed the post after you saw it. Review the new version.',
  review_closed: 'The post is no longer waiting for your decision.',
};
