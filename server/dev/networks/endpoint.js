// Turns a fake's handlers into Express handlers, and applies the injected faults to them.
import { findUserId } from './state.js';

const CREDENTIAL_PARAMETERS = [
  'code',
  'refresh_token',
  'fb_exchange_token',
  'token',
  'upload_token',
];

// `outcome` is what the client sees, and `isHandled` says whether the request takes effect first.
const TRANSPORT_FAULTS = {
  error: { outcome: 'reply', reply: { status: 503, body: '<h1>Service Unavailable</h1>' } },
  errorAfter: {
    outcome: 'reply',
    reply: { status: 502, body: '<h1>Bad Gateway</h1>' },
    isHandled: true,
  },
  hang: { outcome: 'hang' },
  hangAfter: { outcome: 'hang', isHandled: true },
  reset: { outcome: 'disconnect' },
  drop: { outcome: 'disconnect', isHandled: true },
};

class Refusal extends Error {
  constructor(reply) {
    super(`refused with status ${reply.status}`);
    this.reply = reply;
  }
}

/** Ends the request with `reply` unless `condition` holds. */
export function assertRequest(condition, reply) {
  if (!condition) {
    throw new Refusal(reply);
  }
}

async function parseBody({ body, headers }) {
  const contentType = headers['content-type'] ?? '';
  if (contentType.startsWith('application/json')) {
    return JSON.parse(body);
  }
  if (contentType.startsWith('application/x-www-form-urlencoded')) {
    return Object.fromEntries(new URLSearchParams(body.toString()));
  }
  if (contentType.startsWith('multipart/form-data')) {
    const response = new Response(body, { headers: { 'content-type': contentType } });
    return Object.fromEntries(await response.formData());
  }
  return {};
}

function takeFault(user, step) {
  const fault = user.faults.find((candidate) => !candidate.step || candidate.step === step);
  if (!fault) {
    return undefined;
  }
  if (fault.skip > 0) {
    fault.skip -= 1;
    return undefined;
  }
  fault.count -= 1;
  user.faults = user.faults.filter(({ count }) => count > 0);
  return fault;
}

async function runHandler(handler, call) {
  try {
    return await handler(call);
  } catch (error) {
    if (error instanceof Refusal) {
      return error.reply;
    }
    throw error;
  }
}

/**
 * Returns `createEndpoint(step, handler)`. `step` names the request for fault injection, or is a
 * function of the call that does. `handler({ parameters, params, headers, bytes, token })` returns
 * `{ status?, headers?, body? }`. `faultReplies` are the network's own `refuse` and `throttle`.
 */
export function createEndpointFactory(state, faultReplies) {
  function describeFault({ type, reply, isHandled }) {
    return (
      TRANSPORT_FAULTS[type] ?? { outcome: 'reply', reply: reply ?? faultReplies[type], isHandled }
    );
  }

  return (step, handler) => async (request, response) => {
    const { params, headers } = request;
    const parameters = { ...request.query, ...(await parseBody(request)) };
    const token = headers.authorization?.replace(/^(Bearer|OAuth) /, '');
    const call = { parameters, params, headers, bytes: request.body ?? Buffer.alloc(0), token };

    const credential = token ?? CREDENTIAL_PARAMETERS.map((name) => parameters[name]).find(Boolean);
    const user = state.getUser(findUserId(credential));
    const stepName = typeof step === 'function' ? step(call) : step;
    user.steps.push(stepName);
    const injectedFault = takeFault(user, stepName);
    const fault = injectedFault && describeFault(injectedFault);

    const handledReply = !fault || fault.isHandled ? await runHandler(handler, call) : undefined;
    if (fault?.outcome === 'disconnect') {
      request.socket.destroy();
    } else if (fault?.outcome !== 'hang') {
      const { status = 200, headers: replyHeaders = {}, body } = fault?.reply ?? handledReply;
      response.status(status).set(replyHeaders).send(body);
    }
  };
}
