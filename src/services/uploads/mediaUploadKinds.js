import { applyLogo, beginLogoUpload, beginMediaUpload, processAsset } from '../api/media';

export const mediaUploadKinds = {
  // `params` are `{ fileIndex, totalBytes }`, where the total covers every file of a joined asset.
  media: {
    label: 'Media',
    deletesRecordOnCancel: true,
    begin: (api, { recordId, params, fileName, sizeBytes }) =>
      beginMediaUpload(api, {
        assetId: recordId,
        fileIndex: params.fileIndex,
        fileName,
        sizeBytes,
      }),
    finish: (api, upload) => processAsset(api, upload.recordId, upload.id),
  },
  logo: {
    label: 'Team logo',
    begin: beginLogoUpload,
    finish: (api, upload) => applyLogo(api, upload.id),
  },
};
