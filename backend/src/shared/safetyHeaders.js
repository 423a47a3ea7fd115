import helmet from 'helmet';

// Built once: Fastify's helmet plugin rebuilds it for every request. Headers that only retired browsers and
// plug-ins read are off, and a page replaces the policy with its own.
const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
});

export function setSafetyHeaders(request, response, done) {
  response.setHeader('cache-control', 'no-store');
  setHeaders(request, response, done);
}

export function addSafetyHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => setSafetyHeaders(request.raw, reply.raw, done));
}
