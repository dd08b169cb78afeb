import { describeOnPlatform } from '@kilomile/test/app/platformTests.js';
import { pressControl, renderApp, waitForIdleApp } from '@kilomile/test/app/renderApp.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, TextInput } from 'react-native';
import { useSheetStore } from '../../stores/AppContext.js';
import { Button, Sheet, TextField } from '../index.js';

const openPicker = jest.fn();

function MockScreen() {
  const [openTitle, setOpenTitle] = useState(null);
  const holdSheets = useSheetStore((state) => state.holdSheets);
  return (
    <>
      <Button label="Open picker" onPress={() => holdSheets(openPicker)} />
      <Button label="Open first" onPress={() => setOpenTitle('First')} />
      <Sheet title="First" isOpen={openTitle === 'First'}>
        <TextField label="Name" autoFocus />
        <Button label="Open second" onPress={() => setOpenTitle('Second')} />
      </Sheet>
      <Sheet title="Second" isOpen={openTitle === 'Second'} />
    </>
  );
}

jest.mock('../../screens/today/TodayScreen.jsx', () => ({ TodayScreen: MockScreen }));

/** Makes the next call of `mockFunction` wait. Returns the function that resolves it. */
function deferNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async () => {
    await act(async () => resolveCall());
    await waitForIdleApp();
  };
}

test('opens one sheet from another', async () => {
  await renderApp();
  await pressControl('Open first');

  await pressControl('Open second');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

describeOnPlatform('ios', () => {
  test('presents the next sheet only after the native dismissal', async () => {
    await renderApp();
    await pressControl('Open first');
    const finishDismissal = deferNextCall(jest.spyOn(Modal, 'waitForDismissal'));

    await pressControl('Open second');
    expect(screen.queryByText('Second')).toBeNull();

    await finishDismissal();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

test('presents a sheet only after a system view has closed', async () => {
  await renderApp();
  const closePicker = deferNextCall(openPicker);
  await pressControl('Open picker');

  await pressControl('Open first');
  expect(screen.queryByText('First')).toBeNull();

  await closePicker();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('focuses an autoFocus field only after its sheet has opened', async () => {
  await renderApp();
  TextInput.prototype.focus.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Open first' }));
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  await waitForIdleApp();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
