import { createHealthCheck } from './health.js';
import { boolean, instant, integer, object, oneOf } from './schemas.js';

export async function serviceRoutes(app, context) {
  const { clock, settings } = context;
  const assertHealthy = createHealthCheck(context);

  app.get('/health', {
    config: { access: 'public' },
    schema: {
      summary: "Whether the server can serve, and the scheme's time",
      response: {
        200: object({ status: oneOf(['ok']), now: instant, utcOffsetMinutes: integer, demo: boolean }),
      },
    },
    async handler() {
      await assertHealthy();
      const demo = Boolean(settings.demo);
      return { status: 'ok', now: clock.instant(), utcOffsetMinutes: clock.utcOffsetMinutes(), demo };
    },
  });

  app.get('/openapi.json', {
    config: { access: 'public' },
    schema: { summary: 'This document', response: { 200: { type: 'object', additionalProperties: true } } },
    handler: async () => app.swagger(),
  });
}
