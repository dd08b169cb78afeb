// The subset of JSON Schema that every model server supports: no $ref, unions or optional fields.

export const JSON_STRING = { type: 'string' };
export const JSON_NUMBER = { type: 'number' };

export function createJsonEnum(values) {
  return { type: 'string', enum: values };
}

export function createJsonArray(items) {
  return { type: 'array', items };
}

export function createJsonObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}
