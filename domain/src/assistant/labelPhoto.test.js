import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseLabelPhoto } from './labelPhoto.js';

const LABEL = {
  name: '',
  basis: 'serving',
  servingGrams: 45,
  kcal: 190,
  proteinG: 4,
  carbsG: 28,
  fatG: 7,
};

test('leaves a figure blank that the model could not read', () => {
  assert.deepEqual(parseLabelPhoto({ labels: [{ ...LABEL, fatG: -1 }] }), {
    label: { ...LABEL, fatG: null },
  });
});

test('has no label for a photo without one', () => {
  assert.deepEqual(parseLabelPhoto({ labels: [] }), { label: null });
});

test('rejects a label result that is off-schema', () => {
  assert.equal(parseLabelPhoto({ labels: [{ ...LABEL, kcal: '190' }] }), null);
});
