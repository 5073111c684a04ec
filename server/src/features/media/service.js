// What other features may call.
export { releaseOutputHold, requestRendition, setOutputHold } from './outputs.js';
