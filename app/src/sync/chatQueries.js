const PAGE_MESSAGE_COUNT = 40;

/** Returns the first date of the page of messages before `beforeDate`, or null if there are none. */
export async function selectEarlierChatDate(connection, { assistant, beforeDate }) {
  const { date } = await connection.getFirstAsync(
    `SELECT min(date) AS date FROM (
       SELECT date FROM records
       WHERE type = 'chatMessage' AND date < ? AND value ->> 'assistant' = ?
       ORDER BY date DESC LIMIT ?
     )`,
    [beforeDate, assistant, PAGE_MESSAGE_COUNT],
  );
  return date;
}
