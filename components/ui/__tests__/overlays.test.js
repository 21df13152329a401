import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { ActionMenu, Button, Sheet, useConfirm, useToast } from '../index.js';

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const listModals = () => screen.UNSAFE_queryAllByType(Modal);
const listModalLabels = () => listModals().map((modal) => modal.props['aria-label']);

function Example({ onAnswer }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const askQuestion = () => {
    confirm({ title: 'Question' }).then(onAnswer);
  };
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ActionMenu label="Menu" actions={[{ label: 'Ask', onPress: askQuestion }]} />
      <Sheet visible={isOpen} title="Editor" onClose={() => setIsOpen(false)}>
        <Button label="Ask" onPress={askQuestion} />
        <Button label="Fail" onPress={() => showToast('Not saved', { tone: 'danger' })} />
      </Sheet>
    </>
  );
}

test('a confirmation over a sheet is nested in its modal, as iOS requires', async () => {
  const onAnswer = jest.fn();
  await renderWithProviders(<Example onAnswer={onAnswer} />);
  await pressButton('Open');
  await pressButton('Ask');
  expect(listModalLabels()).toEqual(['Editor', 'Question']);
  expect(within(listModals()[0]).getByText('Question')).toBeOnTheScreen();

  await pressButton('Confirm');
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(listModalLabels()).toEqual(['Editor']);
});

test('a confirmation outlives the menu that opened it, with no native transition on iOS', async () => {
  await renderWithProviders(<Example />);
  await pressButton('Menu');
  await pressButton('Ask');
  expect(listModalLabels()).toEqual(['Question']);
  expect(listModals()[0].props).toMatchObject({
    animationType: Platform.OS === 'ios' ? 'none' : 'fade',
    supportedOrientations: ['portrait', 'landscape'],
  });
});

test('a toast shows above the open sheet, and stays when that closes', async () => {
  await renderWithProviders(<Example />);
  await pressButton('Open');
  await pressButton('Fail');
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  expect(within(listModals()[0]).getByText('Not saved')).toBeOnTheScreen();

  await pressButton('Close');
  expect(listModals()).toHaveLength(0);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
