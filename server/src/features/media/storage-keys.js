// Everything that derives from an asset lies in its directory, so removing that removes it all.

const EXTENSIONS_BY_KIND = { video: 'mp4', image: 'jpg', audio: 'm4a' };

export function getAssetKeys(teamId, assetId) {
  const directory = `${teamId}/media/${assetId}`;
  return {
    directory,
    levels: `${directory}/levels.bin`,
    thumbnail: `${directory}/thumbnail.jpg`,
    getOriginal: (fileId) => `${directory}/originals/${fileId}`,
    getProxy: (kind) => `${directory}/original.${EXTENSIONS_BY_KIND[kind]}`,
    getWorkspace: (renderId) => `${directory}/renders/${renderId}`,
  };
}

export function getOutputKeys(teamId, { id, assetId, kind }) {
  const directory = `${getAssetKeys(teamId, assetId).directory}/outputs/${id}`;
  return {
    directory,
    file: `${directory}/result.${EXTENSIONS_BY_KIND[kind]}`,
    thumbnail: `${directory}/thumbnail.jpg`,
    logo: `${directory}/logo.png`,
    getRendition: (renditionId) => ({
      file: `${directory}/${renditionId}.${EXTENSIONS_BY_KIND[kind]}`,
      thumbnail: `${directory}/${renditionId}-thumbnail.jpg`,
    }),
  };
}

export function getLogoKey(teamId, logoId) {
  return `${teamId}/logos/${logoId}.png`;
}

export function getLogoUploadKey(teamId, uploadId) {
  return `${teamId}/logos/${uploadId}.upload`;
}
