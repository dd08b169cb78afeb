import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCorrection } from './spelling.js';

for (const [description, typed, expected] of [
  ['a wrongly doubled letter', 'brocolli', 'broccoli'],
  ['another spelling of one sound', 'yoghurt', 'yogurt'],
  ['two transposed letters', 'mlik', 'milk'],
  ['a missing letter', 'samon', 'salmon'],
  ['an adjacent key', 'salmin', 'salmon'],
  ['an extra adjacent key', 'salmonm', 'salmon'],
  ['a wrong vowel', 'avacado', 'avocado'],
  ['a mistake in a plural', 'avacados', 'avocado'],
  ['two mistakes in a long word', 'mozerella', 'mozzarella'],
]) {
  test(`corrects ${description}`, () => {
    assert.equal(findCorrection(typed, [expected]), expected);
  });
}

for (const [typed, word] of [
  ['coke', 'cake'],
  ['bull', 'bell'],
  ['sake', 'shake'],
  ['batter', 'butter'],
  ['macaroons', 'macaroni'],
  ['custard', 'mustard'],
  ['decline', 'incline'],
  ['adduction', 'abduction'],
  ['internal', 'external'],
]) {
  test(`does not correct ${typed} to ${word}`, () => {
    assert.equal(findCorrection(typed, [word]), undefined);
  });
}
