import { createTeamOwner } from '../api-client.js';
import { seedDebriefs } from './debriefs.js';
import { DEMO_LOGINS } from './logins.js';
import { alignOnboard, seedMedia } from './media.js';
import { seedPosts } from './posts.js';
import { seedSchedule } from './schedule.js';
import { seedSetups } from './setups.js';
import { seedTelemetry } from './telemetry.js';

// The steps of a sequence run in order, and the sequences run side by side.
const SEQUENCES = [
  { setups: seedSetups, telemetry: seedTelemetry, debriefs: seedDebriefs },
  { media: seedMedia, posts: seedPosts },
];

async function seedUsers(baseUrl) {
  const [{ email, displayName }, ...teammateLogins] = DEMO_LOGINS;
  const owner = await createTeamOwner(baseUrl, {
    email,
    displayName,
    teamName: 'Apex 27 Racing',
    tier: 'plus',
  });
  const teammates = await Promise.all(
    teammateLogins.map(async ({ key, role, ...account }) => [
      key,
      await owner.addMember(role, account),
    ]),
  );
  return { owner, ...Object.fromEntries(teammates) };
}

/**
 * Builds the demo team through the HTTP API, so that its data comes from the real pipelines. Each
 * step receives `{ users, cars, events }` and the result of every earlier step under its name.
 */
export async function seedDemoTeam(baseUrl, stepNames = SEQUENCES.flatMap(Object.keys)) {
  const users = await seedUsers(baseUrl);
  const demo = { users, ...(await seedSchedule(users)) };
  await Promise.all(
    SEQUENCES.map(async (sequence) => {
      for (const name of Object.keys(sequence).filter((key) => stepNames.includes(key))) {
        demo[name] = await sequence[name](demo);
      }
    }),
  );
  if (demo.media && demo.telemetry) {
    await alignOnboard(demo);
  }
  return demo;
}
