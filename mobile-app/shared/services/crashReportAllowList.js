// All that a crash report may hold: the kind of error, and where in the code it happened. The report is built
// anew from these parts, so whatever else Sentry gathers, now or in a later version, is left behind.

const ERROR_KIND = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const SCRIPT = /^app:\/\/\/[\w./-]+\.(m?jsx?|bundle|jsbundle)$/;
const FUNCTION_NAME = /^[A-Za-z_$][\w$.]*$/;

const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source?.[key]]));

// A message of several lines stands at the head of the stack, where the parser may take its lines for frames.
const isInCode = ({ filename, lineno, colno }) => SCRIPT.test(filename) && lineno >= 0 && colno >= 0;

const allowedFrame = (frame) => ({
  ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
  function: FUNCTION_NAME.test(frame.function ?? '') ? frame.function : '?',
});

/** Never its message, which can quote a name, a file or anything that was typed. */
const allowedException = ({ type, mechanism, stacktrace }) => ({
  type: ERROR_KIND.test(type) ? type : 'Error',
  mechanism: pick(mechanism, ['type', 'handled']),
  stacktrace: { frames: (stacktrace?.frames ?? []).filter(isInCode).map(allowedFrame) },
});

/** Null, which sends nothing, for an event that is not an error. */
export function allowedPartOf(event) {
  if (!event.exception?.values) return null;
  return {
    ...pick(event, ['event_id', 'timestamp', 'platform', 'level', 'release', 'environment', 'debug_meta']),
    tags: pick(event.tags, ['os', 'screen']),
    exception: { values: event.exception.values.map(allowedException) },
  };
}
