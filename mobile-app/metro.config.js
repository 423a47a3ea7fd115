const { request } = require('node:http');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's own configuration, with the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  injectReleaseForWeb: false,
  enableSourceContextInDevelopment: false,
});

// Set by `npm run dev`. The web app calls its own origin, so Expo's server passes those calls on to the demo.
const { DEMO_URL } = process.env;
if (DEMO_URL) {
  config.server.enhanceMiddleware = (metro) => (incoming, response, next) => {
    const { url: path, method, headers } = incoming;
    if (!/^\/(api|key-provider)\//.test(path)) return metro(incoming, response, next);
    // Under the demo's own policy a form is posted with `Origin: null`, which Expo's server cannot parse.
    const policy = { 'referrer-policy': 'same-origin' };
    const call = request(DEMO_URL, { path, method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, ...policy })),
    );
    incoming.pipe(call.on('error', next));
  };
}

module.exports = config;
