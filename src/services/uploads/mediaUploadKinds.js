export const mediaUploadKinds = {};
