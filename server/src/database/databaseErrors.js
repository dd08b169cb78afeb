// SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown and statement timeout), the lock
// timeout and the idle-in-transaction timeout, then Node's socket errors.
const UNAVAILABLE_CODE = /^(08|53|57|55P03|25P03|ECONN|EPIPE|ETIMEDOUT)/;
// pg's own connection and timeout errors have no code.
const UNAVAILABLE_MESSAGE =
  /^(Query read timeout|Connection terminated|timeout exceeded when trying|Client has encountered)/;

/** Whether `error` comes from the state of the database or its connection, and not from the query. */
export function isDatabaseUnavailable(error) {
  return UNAVAILABLE_CODE.test(error.code) || UNAVAILABLE_MESSAGE.test(error.message);
}
