import isDeepEqual from 'fast-deep-equal';

// A stored record can have fields from a newer release. A payload that embeds the record, or a part
// of it, is sent without them, and gets them back from the stored copy when it is applied.

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mapFields(value, mapField) {
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, mapField(field, name)]),
  );
}

/** Returns `value` without the fields that `schema` rejects as unknown. Unlike `cast`, it coerces nothing. */
export function removeUnknownFields(schema, value) {
  const { fields, innerType, spec } = schema.resolve({ value });
  if (innerType && Array.isArray(value))
    return value.map((item) => removeUnknownFields(innerType, item));
  if (!spec.noUnknown || !isObject(value)) return value;

  const knownNames = Object.keys(value).filter((name) => name in fields);
  return Object.fromEntries(
    knownNames.map((name) => [name, removeUnknownFields(fields[name], value[name])]),
  );
}

// A part without an id, such as a run step, is recognised only while it is unchanged.
function isCopyOf(part, storedPart) {
  const comparedNames = 'id' in part ? ['id'] : Object.keys(part);
  return comparedNames.every((name) => isDeepEqual(part[name], storedPart?.[name]));
}

function completePart(part, storedParts) {
  if (!isObject(part)) return part;
  return completeValue(
    part,
    storedParts.find((storedPart) => isCopyOf(part, storedPart)),
  );
}

function completeValue(value, storedValue) {
  if (Array.isArray(value) && Array.isArray(storedValue))
    return value.map((part) => completePart(part, storedValue));
  if (!isObject(value) || !isObject(storedValue)) return value;

  const { id, ...storedFields } = storedValue;
  return {
    ...storedFields,
    ...mapFields(value, (field, name) => completeValue(field, storedValue[name])),
  };
}

/** Gives each record or part that `payload` embeds the fields that only its stored copy has. */
export function restoreOmittedFields(payload, { keys, records }) {
  // The log of a planned run has the same id as the `session` that its payload embeds.
  if ('id' in payload && payload.session) {
    const { session, ...log } = payload;
    const logKeys = keys.filter(({ type }) => type !== 'session');
    return {
      ...restoreOmittedFields(log, { keys: logKeys, records }),
      session: completeValue(session, records.session[session.id]),
    };
  }

  const storedValues = keys.flatMap(({ type, id }) => records[type][id] ?? []);
  const storedParts = storedValues.flatMap((value) => [
    value,
    ...Object.values(value).filter(Array.isArray).flat(),
  ]);
  if ('id' in payload) return completePart(payload, storedParts);

  return mapFields(payload, (field) => {
    if (Array.isArray(field)) return completeValue(field, storedParts);
    return field?.id ? completePart(field, storedParts) : field;
  });
}
