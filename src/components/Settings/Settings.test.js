import {fireEvent, screen} from '@testing-library/react-native';
import {eventually, press, renderApp} from '../../../test/renderApp';

const type = async (label, text) =>
  fireEvent.changeText(
    await eventually(() => screen.getAllByLabelText(label).at(-1)),
    text,
  );

// On a phone a tap on a button leaves the keyboard up, so the field is never blurred.
test('a test print goes to the address that was just typed', async () => {
  const {services} = await renderApp();
  await press('Settings');
  await press('Printers');
  await type('Kitchen printer', 'kitchen.invalid');
  await press('Test print: Kitchen printer');
  await eventually(() => expect(services.printer.printed).toHaveLength(1));
  expect(JSON.stringify(services.printer.printed[0])).toContain(
    'kitchen.invalid',
  );
});

test('text that is left by opening another group is saved, or said to be refused', async () => {
  await renderApp();
  await press('Settings');
  await press('Service charge');
  await type('Service charge name', 'Gratuity');
  await type('Service charge %', '125');
  await press('Tips');
  await eventually(() => screen.getByText(/“Service charge %” was not saved/));
  await press('Changed (1)');
  expect(screen.getByDisplayValue('Gratuity')).toBeTruthy();
});
