import { formatWeekday } from '../dates/dateFormats.js';
import { addDays } from '../dates/dates.js';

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

/** Formats as "today’s", "tomorrow’s" or "Friday’s". */
export function formatDayPossessive(date, today) {
  if (date === today) return 'today’s';
  return date === addDays(today, 1) ? 'tomorrow’s' : `${formatWeekday(date)}’s`;
}
