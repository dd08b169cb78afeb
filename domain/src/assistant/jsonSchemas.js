// The subset of JSON Schema that every model server supports: no $ref, unions or optional fields.

export const JSON_STRING = { type: 'string' };
export const JSON_NUMBER = { type: 'number' };

export function createJsonString({ minLength = 0, maxLength }) {
  return { type: 'string', minLength, maxLength };
}

export function createJsonEnum(values) {
  return { type: 'string', enum: values };
}

export function createJsonArray(items, maxItems) {
  return { type: 'array', items, maxItems };
}

export function createJsonObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

export const JSON_FOOD_NAME = createJsonString({ minLength: 1, maxLength: 80 });
