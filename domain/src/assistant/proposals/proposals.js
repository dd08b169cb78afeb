import { deduplicateByKey, mergeChanges } from '../../records/records.js';
import { AppError } from '../../validation/AppError.js';
import * as mealKinds from './mealKinds.js';
import * as trainingKinds from './trainingKinds.js';

// A proposal maps the name of a kind to its entries. Each entry holds the values from `before` and
// `after` it, so that exchanging them gives its Undo. A kind defines:
//   isCurrent(entry, records)            whether the records that it writes are still as `before`
//   isAllowed(entry, { records, today }) optional: whether the other records and the date permit it
//   listChanges(entry, records)          the next values of those records
//   affectsPlan                          true if the server must refresh the plan afterwards
const KINDS = { ...mealKinds, ...trainingKinds };

// A later release can add a kind.
const UNKNOWN_KIND = { isCurrent: () => false };

function listEntries(proposal) {
  return Object.entries(proposal).flatMap(([name, entries]) =>
    entries.map((entry) => ({ kind: KINDS[name] ?? UNKNOWN_KIND, entry })),
  );
}

function reverseEntry({ kind, entry }) {
  return { kind, entry: { ...entry, before: entry.after, after: entry.before } };
}

/** Returns the entries that lead to `decision`, which is 'applied' or 'undone'. */
function listDecisionEntries(proposal, decision) {
  const entries = listEntries(proposal);
  return decision === 'undone' ? entries.map(reverseEntry) : entries;
}

export function canDecideProposal(proposal, decision, { records, today }) {
  return listDecisionEntries(proposal, decision).every(
    ({ kind, entry }) =>
      kind.isCurrent(entry, records) && (kind.isAllowed?.(entry, { records, today }) ?? true),
  );
}

export function createOutdatedProposalError() {
  return new AppError(
    'proposal_outdated',
    'That suggestion is out of date: the meal or plan has changed since.',
  );
}

/** Returns the message, which must have a proposal and one of `expectedDecisions`. */
export function requireProposalMessage(records, messageId, expectedDecisions) {
  const message = records.chatMessage[messageId];
  if (!message?.proposal)
    throw new AppError('proposal_not_found', 'That suggestion is no longer in your chat.');
  if (!expectedDecisions.includes(message.decision)) {
    const state = message.decision ? `already ${message.decision}` : 'never applied';
    throw new AppError('proposal_decided', `That suggestion was ${state}.`);
  }
  return message;
}

/**
 * Returns the record changes of `decision`, or throws unless every entry can be made. It reads only
 * the records that it writes, and no date, because an operation can reach the server days later.
 */
export function listDecisionChanges(proposal, decision, records) {
  const entries = listDecisionEntries(proposal, decision);
  if (!entries.every(({ kind, entry }) => kind.isCurrent(entry, records)))
    throw createOutdatedProposalError();

  const changes = [];
  for (const { kind, entry } of entries)
    changes.push(...kind.listChanges(entry, mergeChanges(records, changes)));
  return deduplicateByKey(changes);
}

export function isPlanProposal(proposal) {
  return listEntries(proposal).some(({ kind }) => kind.affectsPlan);
}

/** Returns 'open', 'outdated', 'undoable', 'applied', 'undone' or 'dismissed'. */
export function getProposalStatus({ proposal, decision }, records, today) {
  const canDecide = (nextDecision) => canDecideProposal(proposal, nextDecision, { records, today });
  if (decision === null) return canDecide('applied') ? 'open' : 'outdated';
  return decision === 'applied' && canDecide('undone') ? 'undoable' : decision;
}

/** Returns the payload of the operations `applyProposal` and `undoProposal` for a chat message. */
export function createDecisionPayload({ id, proposal }) {
  const listIds = (field) => [
    ...new Set(listEntries(proposal).flatMap(({ entry }) => entry[field] ?? [])),
  ];
  const activityLogIds = listIds('activityLogId');
  return {
    messageId: id,
    sessionIds: listIds('sessionId'),
    mealIds: listIds('mealId'),
    ...(activityLogIds.length > 0 && { activityLogIds }),
  };
}
