// A group is one slot, or the adjacent slots of a superset. Each edit returns all the slots.

export function groupSlots(slots) {
  const groups = [];
  for (const slot of slots) {
    const continuesGroup = slot.supersetId && slot.supersetId === groups.at(-1)?.[0].supersetId;
    if (continuesGroup) groups.at(-1).push(slot);
    else groups.push([slot]);
  }
  return groups;
}

export function findSlotGroup(slots, slotId) {
  return groupSlots(slots).find((group) => group.some((slot) => slot.id === slotId));
}

export function isLinkedToNext(slots, index) {
  const { supersetId } = slots[index];
  return Boolean(supersetId) && supersetId === slots[index + 1]?.supersetId;
}

/** Joins the slot at `index` and the next one in a superset, or parts them if they are in one. */
export function toggleSupersetLink(slots, index) {
  const links = slots.map((_, slotIndex) => isLinkedToNext(slots, slotIndex));
  links[index] = !links[index];

  let firstSlotId = null;
  return slots.map((slot, slotIndex) => {
    if (!links[slotIndex - 1]) firstSlotId = links[slotIndex] ? slot.id : null;
    return (slot.supersetId ?? null) === firstSlotId ? slot : { ...slot, supersetId: firstSlotId };
  });
}

function swapItems(items, index, otherIndex) {
  if (!items[otherIndex]) return items;
  const swappedItems = [...items];
  [swappedItems[index], swappedItems[otherIndex]] = [items[otherIndex], items[index]];
  return swappedItems;
}

/** Moves the slot at `index` by `offset` (1 or -1). At the edge of its superset, it takes that along. */
export function moveSlot(slots, index, offset) {
  const groups = groupSlots(slots);
  const groupIndex = groups.findIndex((group) => group.includes(slots[index]));
  return groups[groupIndex].includes(slots[index + offset])
    ? swapItems(slots, index, index + offset)
    : swapItems(groups, groupIndex, groupIndex + offset).flat();
}
