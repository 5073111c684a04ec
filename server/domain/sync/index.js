export { applyOp, describeOp } from './apply-op.js';
export { evaluateOp } from './evaluate-op.js';
export { parseOp } from './parse-op.js';
export { listDescendants, listLinkedRecords, listParents } from './relations.js';

export const MAX_OPS_PER_REQUEST = 200;
