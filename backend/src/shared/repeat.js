/** Runs housekeeping every `everyMs` until the app closes. A failure is logged, and the next turn tries again. */
export function repeatWhileOpen(app, everyMs, work) {
  const turn = () => work().catch((err) => app.log.warn({ err }, 'housekeeping failed'));
  const timer = setInterval(turn, everyMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
