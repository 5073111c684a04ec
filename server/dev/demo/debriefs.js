import { randomUUID } from 'node:crypto';
import { listCorners } from '@outlap/domain/analysis';
import { getCornerAnchor, getRatingId, PHASES } from '@outlap/domain/debrief';
import { getEndMs, MS_PER_MINUTE } from '@outlap/domain/schedule';
import { createOp } from '../api-client.js';
import { DEMO_DEBRIEFS } from './debrief-values.js';

async function seedDebrief({ users, cars, events }, { corners, changes }, values) {
  const {
    eventKey,
    carIndex,
    runIndex,
    answers,
    balances,
    details = {},
    notes,
    actionItems,
  } = values;
  const sessions = events[eventKey].sessions.filter(({ carId }) => carId === cars[carIndex].id);
  const session = sessions[runIndex];
  const sessionId = session.id;
  const driver = Object.values(users).find(({ member }) => member.id === session.driverMemberId);
  const getAnchor = (number) => getCornerAnchor(corners[number - 1] ?? { number });
  const getTimeAfter = (offsetMin) =>
    new Date(getEndMs(session) + offsetMin * MS_PER_MINUTE).toISOString();

  function createRatingOp([number, phaseBalances]) {
    const anchor = getAnchor(Number(number));
    const fields = PHASES.map((phase, index) => [`${phase}Balance`, phaseBalances[index]]);
    const payload = { sessionId, ...anchor, ...Object.fromEntries(fields), ...details[number] };
    return createOp('create', 'cornerRating', getRatingId(sessionId, anchor), payload);
  }

  function createActionItemOp({ owner, path, isDone = Boolean(path), ...item }) {
    const nextSessionId = sessions[runIndex + 1]?.id;
    const change = changes.find((other) => other.sheetId === nextSessionId && other.path === path);
    const ownerMemberId = users[owner].member.id;
    const completion = isDone && { isDone, dueSessionId: nextSessionId, setupChangeId: change?.id };
    return createOp('create', 'actionItem', randomUUID(), {
      ...item,
      sessionId,
      ownerMemberId,
      ...completion,
    });
  }

  await driver.applyOps([
    createOp('create', 'debrief', sessionId, {
      ...answers,
      sessionId,
      completedAt: getTimeAfter(8),
    }),
    ...Object.entries(balances).map(createRatingOp),
  ]);
  await users.engineer.applyOps(actionItems.map(createActionItemOp));
  for (const [index, [userKey, number, text]] of notes.entries()) {
    const note = {
      sessionId,
      text,
      notedAt: getTimeAfter(5 + 3 * index),
      ...(number && getAnchor(number)),
    };
    await users[userKey].createRecord('cornerNote', note);
  }
}

/** The second car's latest practice is left for the user to debrief. */
export async function seedDebriefs(demo) {
  const { changes: pulledChanges } = await demo.users.engineer.pullChanges();
  const listRecords = (entity) =>
    pulledChanges
      .filter((change) => change.entity === entity && change.record)
      .map(({ record }) => record);
  const [layout] = listRecords('trackLayout');
  const sources = {
    corners: layout ? listCorners(layout) : [],
    changes: listRecords('setupChange'),
  };
  await Promise.all(DEMO_DEBRIEFS.map((values) => seedDebrief(demo, sources, values)));
}
