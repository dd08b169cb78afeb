import { DIET_EXCLUSION_LABELS } from '../profile/profileOptions.js';
import { ADVICE_SUFFIX } from './adviceNotice.js';
import { listMentionedTags } from './foodMentions.js';
import { createReply, formatSeries } from './replyText.js';

/** Marks the model's own text as advice, or withholds it if it names an excluded food. */
export function relayAdvice({ profile }, modelText) {
  if (!modelText) return createReply('What would you like to know?');

  const labels = listMentionedTags(modelText)
    .filter((tag) => profile.dietExclusions.includes(tag))
    .map((tag) => DIET_EXCLUSION_LABELS[tag].toLowerCase());
  if (labels.length === 0) return createReply(`${modelText}${ADVICE_SUFFIX}`);
  return createReply(
    `I’m not showing my answer, because it named a food that you leave out (${formatSeries(labels)}). Nothing has changed. The dishes and swaps that I propose always follow your diet.`,
  );
}
