/** Runs housekeeping every `everyMs` until the app closes. A failure is logged, and the next run tries again. */
export function repeatWhileOpen(app, everyMs, work) {
  const runOnce = () => work().catch((err) => app.log.warn({ err }, 'housekeeping failed'));
  const timer = setInterval(runOnce, everyMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
