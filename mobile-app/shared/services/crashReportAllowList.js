// All that a crash report may hold: the kind of error, and where in the code it happened. The report is built
// anew from these parts, so whatever else Sentry gathers, now or in a later version, is left behind.

const ERROR_KIND = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const SCRIPT = /^app:\/\/\/[\w./-]+\.(m?jsx?|bundle|jsbundle)$/;
const FUNCTION_NAME = /^[A-Za-z_$][\w$.]*$/;

const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source?.[key]]));

const isInCode = ({ filename, lineno, colno }) => SCRIPT.test(filename) && lineno >= 0 && colno >= 0;

// The message stands at the head of the stack, where the parser may take one of its lines for a frame.
const isFunctionName = (name = '', message = '') => FUNCTION_NAME.test(name) && !message.includes(name);

/** Never its message, which can quote a name, a file or anything that was typed. */
function allowedException({ type, value: message, mechanism, stacktrace }) {
  const frames = (stacktrace?.frames ?? []).filter(isInCode).map((frame) => ({
    ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
    function: isFunctionName(frame.function, message) ? frame.function : '?',
  }));
  return {
    type: ERROR_KIND.test(type) ? type : 'Error',
    mechanism: pick(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

/** Null, which sends nothing, for an event that is not an error. */
export function allowedPartOf(event) {
  if (!event.exception?.values) return null;
  return {
    ...pick(event, ['event_id', 'timestamp', 'level', 'release', 'environment', 'debug_meta']),
    platform: 'javascript',
    tags: pick(event.tags, ['os', 'screen']),
    exception: { values: event.exception.values.map(allowedException) },
  };
}
