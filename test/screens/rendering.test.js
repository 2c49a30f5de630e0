import { fireEvent, screen } from '@testing-library/react-native';

import { toKeyNames } from '../keyNames';
import { getValue, pressButtons, pressKeys, renderApp } from '../renderApp';

/** Returns a function that lists the elements that have rendered since. Rendering replaces props. */
function trackRenders(labels) {
  const getProps = label => screen.getByLabelText(label).props;
  const initialProps = labels.map(getProps);
  return () => labels.filter((label, index) => getProps(label) !== initialProps[index]);
}

test('a key press re-renders no key', async () => {
  await renderApp();
  const getRenderedLabels = trackRenders(toKeyNames('0123456789.+-*/=<C'));

  await pressKeys('2.2+1=');

  expect(getRenderedLabels()).toEqual([]);
});

test('a key press re-renders the field, but not the top bar, the chip or the copy buttons', async () => {
  await renderApp({ settings: { lastInput: '2' } });
  const getRenderedLabels = trackRenders([
    'Pressure or calculation',
    'Paste',
    /^Convert from/,
    'Copy Bar',
  ]);

  await pressKeys('5');

  expect(getRenderedLabels()).toEqual(['Pressure or calculation']);
});

test('a key press re-renders no other screen', async () => {
  await renderApp();
  const key = screen.getByLabelText('7');
  const value = getValue('bar');
  await pressButtons('Settings');
  const getRenderedLabels = trackRenders(['Automatic', 'Dark', /^Units/]);

  fireEvent.press(key);

  expect(value).toHaveTextContent('7');
  expect(getRenderedLabels()).toEqual([]);
});
