import {
  getExercise,
  groupSlots,
  isLinkedToNext,
  moveSlot,
  toggleSupersetLink,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, Row, Sheet } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** Reorders `slots` and links them in supersets. Closing it in any way passes the result to `onSave`. */
export function ArrangeSheet({ isOpen, slots: storedSlots, onSave, onClose }) {
  const { colors } = useTheme();
  const customExercises = useCustomExercises();
  const [editedSlots, setEditedSlots] = useState(null);
  const slots = editedSlots ?? storedSlots;

  async function closeSheet() {
    onClose();
    if (editedSlots) await onSave(editedSlots);
    setEditedSlots(null);
  }

  function renderSlot(slot) {
    const index = slots.indexOf(slot);
    const { name } = getExercise(slot.exerciseId, customExercises);
    const isLinked = isLinkedToNext(slots, index);
    const isLast = index === slots.length - 1;
    return (
      <Row key={slot.id} gap="xs">
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.name}>
          {name}
        </AppText>
        <IconButton
          icon="link"
          label={`${isLinked ? 'Unlink' : 'Link'} ${name} and the next exercise`}
          fill={isLinked ? 'assistantFill' : 'input'}
          color={isLinked ? 'onPrimary' : 'assistant'}
          isDisabled={isLast}
          onPress={() => setEditedSlots(toggleSupersetLink(slots, index))}
        />
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          fill="input"
          isDisabled={index === 0}
          onPress={() => setEditedSlots(moveSlot(slots, index, -1))}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          fill="input"
          isDisabled={isLast}
          onPress={() => setEditedSlots(moveSlot(slots, index, 1))}
        />
      </Row>
    );
  }

  function renderGroup(group) {
    const surface = {
      backgroundColor: colors.background,
      borderLeftColor: group.length > 1 ? colors.assistant : colors.background,
    };
    return (
      <View key={group[0].id} style={[styles.group, surface]}>
        {group.map(renderSlot)}
      </View>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon="swap-vertical"
      title="Order and supersets"
      subtitle="Linked exercises alternate"
      footer={<Button label="Save order" onPress={closeSheet} />}
      onClose={closeSheet}
    >
      <View style={styles.groups}>{groupSlots(slots).map(renderGroup)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.sm },
  group: { gap: SPACING.sm, padding: SPACING.sm, borderLeftWidth: 3, borderRadius: RADIUS.button },
  name: { flex: 1, paddingLeft: SPACING.xs },
});
