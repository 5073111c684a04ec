import { hasPermission } from '@outlap/domain/access';
import { getDeliveryId, isAwaitingReviewBy } from '@outlap/domain/posts';
import { selectRecord, selectRecordsByIds } from '../sync/record-queries.js';
import { EMAILS } from './email-texts.js';
import { selectContacts } from './queries.js';

async function loadEmailData(transaction, { postId, eventId }) {
  const post = await selectRecord(transaction, 'post', postId);
  if (!post) {
    return undefined;
  }
  const deliveryIds = post.networks.map((network) => getDeliveryId(postId, network));
  const event = await selectRecord(transaction, 'postEvent', eventId);
  const sponsor = await selectRecord(transaction, 'member', post.sponsorMemberId);
  const team = await selectRecord(transaction, 'team', transaction.teamId);
  return {
    post,
    event,
    deliveries: await selectRecordsByIds(transaction, 'delivery', deliveryIds),
    teamName: team.name,
    sponsorName: sponsor?.displayName ?? 'The sponsor',
  };
}

async function listSponsorRecipients(database, teamId, post) {
  const contacts = await selectContacts(database, teamId, [post.sponsorMemberId]);
  return contacts.filter(
    (contact) => hasPermission(contact, 'post:review') && isAwaitingReviewBy(post, contact),
  );
}

/** The authors are whoever wrote and whoever submitted the post. The owner stands in for both. */
async function listAuthorRecipients(database, teamId, post) {
  const authorIds = [post.createdBy, post.submittedBy];
  const contacts = await selectContacts(database, teamId, authorIds);
  const crew = contacts.filter((contact) => hasPermission(contact, 'media:read'));
  const authors = crew.filter((contact) => authorIds.includes(contact.id));
  return authors.length > 0 ? authors : crew;
}

const RECIPIENTS = {
  sponsor: { listRecipients: listSponsorRecipients, linkPrefix: 'outlap://approvals/' },
  author: { listRecipients: listAuthorRecipients, linkPrefix: 'outlap://posts/' },
};

/** Reads the post, the roles and the addresses at send time. The job holds only IDs. */
export async function sendPostEmail({ database, mailer }, { teamId, emailName, ...ids }) {
  const { recipient, compose, isCurrent = () => true } = EMAILS[emailName];
  const emailData = await database.runInTeamSnapshot(teamId, (transaction) =>
    loadEmailData(transaction, ids),
  );
  if (!emailData || !isCurrent(emailData.post, emailData.event)) {
    return;
  }

  const { listRecipients, linkPrefix } = RECIPIENTS[recipient];
  const { subject, paragraphs } = compose(emailData);
  const link = `Open it in Outlap on your phone, in the team ${emailData.teamName}:\n${linkPrefix}${emailData.post.id}`;
  const text = [...paragraphs, link].filter(Boolean).join('\n\n');
  for (const { email } of await listRecipients(database, teamId, emailData.post)) {
    await mailer.send({ to: email, subject, text });
  }
}
