// The team's logo and its watermark settings.
import { readFile, writeFile } from 'node:fs/promises';
import { DomainError } from '@outlap/domain/errors';
import { DEFAULT_WATERMARK, MAX_LOGO_BYTES } from '@outlap/domain/media';
import { insertRecord, selectRecord, updateRecord } from '../sync/record-queries.js';
import { runAsMember } from '../teams/membership.js';
import { beginUpload, completeUpload } from '../uploads/service.js';
import { assertFileSize, describeFinishedUpload } from './assets.js';
import { createLogoPreview, normalizeLogo } from './pipeline/logo.js';
import { enqueueFileRemoval } from './processing.js';
import { getLogoKey, getLogoUploadKey } from './storage-keys.js';

function selectSettings(transaction) {
  return selectRecord(transaction, 'watermarkSettings', transaction.teamId);
}

function loadSettings({ database }, teamId) {
  return database.runInTeamScope(teamId, selectSettings);
}

function replaceLogo(context, member, logoFields) {
  return runAsMember(context, member, 'team:manage', async (transaction) => {
    const settings = await selectSettings(transaction);
    if (settings?.logoId && settings.logoId !== logoFields.logoId) {
      await enqueueFileRemoval(context, transaction, [getLogoKey(member.teamId, settings.logoId)]);
    }
    const record = { id: member.teamId, ...DEFAULT_WATERMARK, ...settings, ...logoFields };
    const writeRecord = settings ? updateRecord : insertRecord;
    return writeRecord(transaction, 'watermarkSettings', { ...record, updatedBy: member.id });
  });
}

export function beginLogoUpload(context, member, { id, sizeBytes }) {
  assertFileSize(sizeBytes, MAX_LOGO_BYTES);
  return runAsMember(context, member, 'team:manage', async (transaction) => {
    if ((await selectSettings(transaction))?.logoId === id) {
      return describeFinishedUpload(id, sizeBytes);
    }
    const storageKey = getLogoUploadKey(member.teamId, id);
    return beginUpload(context, transaction, { id, storageKey, sizeBytes });
  });
}

/** Makes the finished upload `id` the team's logo. An unreadable picture leaves the old one. */
export async function setLogo(context, member, id) {
  const { database, storage } = context;
  const settings = await loadSettings(context, member.teamId);
  if (settings?.logoId === id) {
    return settings;
  }
  const uploadKey = getLogoUploadKey(member.teamId, id);
  await database.runInTeamScope(member.teamId, async (transaction) => {
    if ((await completeUpload(transaction, id)).storageKey !== uploadKey) {
      throw new DomainError('invalid', `upload ${id} is not a logo upload`);
    }
  });
  try {
    const { logo, ...logoSize } = await normalizeLogo(storage.resolvePath(uploadKey));
    await storage.writeAtomically(getLogoKey(member.teamId, id), (path) => writeFile(path, logo));
    return await replaceLogo(context, member, { logoId: id, ...logoSize });
  } finally {
    await storage.remove(uploadKey);
  }
}

export function removeLogo(context, member) {
  return replaceLogo(context, member, { logoId: null, logoWidth: null, logoHeight: null });
}

/** Returns `{ logoId, watermark, logo }` with the logo's PNG bytes, or null without a logo. */
export async function loadBranding(context, teamId) {
  const settings = await loadSettings(context, teamId);
  if (!settings?.logoId) {
    return null;
  }
  const { logoId, corner, sizePercent, opacityPercent, logoWidth, logoHeight } = settings;
  return {
    logoId,
    watermark: { corner, sizePercent, opacityPercent, logoWidth, logoHeight },
    logo: await readFile(context.storage.resolvePath(getLogoKey(teamId, logoId))),
  };
}

export async function getLogo(context, { teamId }) {
  const branding = await loadBranding(context, teamId);
  if (!branding) {
    return { logoId: null, url: null, dataUrl: null };
  }
  const preview = await createLogoPreview(branding.logo);
  return {
    logoId: branding.logoId,
    url: context.fileSigner.createSignedPath(getLogoKey(teamId, branding.logoId)),
    dataUrl: `data:image/png;base64,${preview.toString('base64')}`,
  };
}
