import { MIN_SWAP_PAIN } from '../../planning/pain.js';
import { getAreaName } from '../../profile/profileOptions.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply, joinParagraphs } from '../replyText.js';

export const PAIN_REFERRAL =
  'If the pain is sharp, gets worse or lasts more than a few days, stop and see a physical therapist or a doctor. Chest pain, faintness or trouble breathing needs emergency care now.';

const PAIN_WORD =
  /\b(?:pain(?:s|ful)?|hurt(?:s|ing)?|ach(?:e|es|ing)|injur\w+|sprain\w*|swollen|swelling|numb(?:ness)?|stabbing)\b/i;

/** The referral must not depend on the model choosing the right intent. */
export function mentionsPain(text) {
  return PAIN_WORD.test(text);
}

export function respondToPain(context, { bodyArea, day }) {
  const text = joinParagraphs([
    `I’m sorry it hurts, and I can’t diagnose it. ${PAIN_REFERRAL}`,
    `Rate it in your check-in too: from ${MIN_SWAP_PAIN} out of 10, your plan swaps the lifts that load it and cuts your running.`,
  ]);
  if (bodyArea === UNSPECIFIED) return createReply(text);

  const intent = { type: 'spareArea', bodyArea, day };
  return createReply(text, {
    suggestions: [{ text: `Spare my ${getAreaName(bodyArea)} next workout`, intent }],
  });
}
