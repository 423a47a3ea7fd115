// Small builders for the routes' JSON Schemas.

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const uuid = { type: 'string', format: 'uuid', 'x-lower-case': true };
export const date = { type: 'string', format: 'date' };
export const instant = { type: 'string', format: 'date-time' };
export const year = { type: 'integer', minimum: 1900, maximum: 9999 };

export const text = (maxLength) => ({ type: 'string', maxLength });
export const cursor = text(200);
export const oneOf = (values) => ({ type: 'string', enum: values });
export const array = (items) => ({ type: 'array', items });

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** An object with `required` properties, and `optional` ones. Any others are dropped. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const list = (item) => object({ items: array(item), next: nullable(string) });

export const noContent = { type: 'null', description: 'Done' };

export const problem = object(
  { status: integer, code: string, title: string },
  {
    field: string,
    errors: array(
      object({ code: string }, { field: nullable(string), row: integer, message: string, value: string }),
    ),
  },
);
