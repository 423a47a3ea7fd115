import swagger from '@fastify/swagger';
import { problem } from './schemas.js';

const PROBLEM_REPLY = {
  description: 'A refusal or a failure',
  content: { 'application/problem+json': { schema: problem } },
};

/** Adds what every route shares. `config.documentedBody` describes a body that is streamed, not validated. */
function describeRoute({ schema, url, route }) {
  const { access, documentedBody } = route.config;
  return {
    url,
    schema: {
      ...schema,
      ...documentedBody,
      security: access === 'public' ? [] : [{ [access]: [] }],
      response: { ...schema?.response, default: PROBLEM_REPLY },
    },
  };
}

export const collectOpenApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Beneficiary API', version: '1' },
      components: {
        securitySchemes: {
          holder: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          operator: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: describeRoute,
  });
