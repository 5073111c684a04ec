// What other features may call.
export { getLogoUrl } from './branding.js';
export { releaseOutputHold, requestRendition, setOutputHold } from './outputs.js';
export { getOutputUrls } from './urls.js';
