import {
  extractFindings,
  getFindingsKey,
  summarizeCorners,
  writeSummary,
} from '@outlap/domain/analysis';
import { insertRecord, selectRecord, updateRecord } from '../sync/record-queries.js';
import { requestModelSummary } from './model-client.js';
import { findLayout, listNumberedLaps, SUMMARY_QUEUE } from './service.js';

const CORNER_FIELDS = ['id', 'number', 'minSpeedKph', 'exitSpeedKph', 'brakeM', 'timeLostMs'];

const pickCornerStats = (corner) =>
  Object.fromEntries(CORNER_FIELDS.map((field) => [field, corner[field]]));

/** Stores the rule-based summary of new findings. Returns them when a model should write too. */
async function storeRuleSummary({ config }, transaction, sessionId) {
  if (!(await selectRecord(transaction, 'session', sessionId))) {
    return null;
  }
  const laps = await listNumberedLaps(transaction, sessionId);
  const corners = summarizeCorners(await findLayout(transaction, laps), laps);
  const findings = extractFindings(corners);
  const findingsKey = getFindingsKey(findings);
  const current = await selectRecord(transaction, 'analysis', sessionId);
  const isSettled = current?.findingsKey === findingsKey && current.status !== 'pending';
  const needsModel = !isSettled && Boolean(config.llmBaseUrl) && findings.length > 0;
  const ruleValues = {
    status: needsModel ? 'pending' : 'ready',
    source: 'rules',
    summary: writeSummary(findings),
    errorCode: null,
  };

  await (current ? updateRecord : insertRecord)(transaction, 'analysis', {
    ...(isSettled ? current : ruleValues),
    id: sessionId,
    sessionId,
    findingsKey,
    cornerStats: corners.map(pickCornerStats),
  });
  return needsModel ? findings : null;
}

/** A failure leaves the rule-based summary in place. */
async function getModelValues({ config, logger }, findings) {
  try {
    const summary = await requestModelSummary(config, findings);
    return { status: 'ready', source: 'model', summary };
  } catch (error) {
    logger.warn({ err: error }, 'model summary failed');
    return { status: 'failed', errorCode: error.code };
  }
}

async function writeSessionSummary(context, { teamId, sessionId }) {
  const { database } = context;
  const findings = await database.runInTeamTransaction(teamId, (transaction) =>
    storeRuleSummary(context, transaction, sessionId),
  );
  if (!findings) {
    return;
  }
  const values = await getModelValues(context, findings);
  await database.runInTeamTransaction(teamId, async (transaction) => {
    // The laps may have changed while the model was writing.
    const current = await selectRecord(transaction, 'analysis', sessionId);
    if (current?.status === 'pending' && current.findingsKey === getFindingsKey(findings)) {
      await updateRecord(transaction, 'analysis', { ...current, ...values });
    }
  });
}

export const summaryJob = {
  name: SUMMARY_QUEUE,
  run: writeSessionSummary,
  workOptions: { localConcurrency: 2 },
};
