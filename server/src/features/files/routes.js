import { Router } from 'express';

const FILE_HEADERS = {
  'Cache-Control': 'private, max-age=3600',
  // The signature is the access check, and players load files from another origin.
  'Cross-Origin-Resource-Policy': 'cross-origin',
  'Content-Security-Policy': "sandbox; default-src 'none'",
};

export function createRouter({ config, fileSigner }) {
  return Router().get('/files/:token/:fileName', (request, response) => {
    const key = fileSigner.verifyToken(request.params.token);
    response.sendFile(key, { root: config.storageDirectory, headers: FILE_HEADERS });
  });
}
