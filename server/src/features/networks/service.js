export { isPublishAttempted, NetworkError } from './network-error.js';
