import { formatWeekday } from '../dates/dateFormats.js';
import { countDaysBetween } from '../dates/dates.js';

const RELATIVE_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** `suggestions` are `{ text, intent }` follow-ups that the athlete can send with one tap. */
export function createReply(text, { proposal = null, suggestions = [] } = {}) {
  return { text, proposal, suggestions };
}

/** Falsy entries of `paragraphs` are left out. */
export function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatBulletList(heading, items) {
  return [`${heading}:`, ...items.map((item) => `• ${item}`)].join('\n');
}

/** Formats as "a, b and c". */
export function formatSeries(words, conjunction = 'and') {
  if (words.length <= 1) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

function findRelativeDay(date, today) {
  return RELATIVE_DAYS[countDaysBetween(today, date)];
}

/** Formats as "today", "tomorrow" or "on Friday". */
export function formatDayAdverb(date, today) {
  return findRelativeDay(date, today) ?? `on ${formatWeekday(date)}`;
}

/** Formats as "today’s", "tomorrow’s" or "Friday’s". */
export function formatDayPossessive(date, today) {
  return `${findRelativeDay(date, today) ?? formatWeekday(date)}’s`;
}
