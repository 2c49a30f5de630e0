import { pasteText } from '../../src/store/clipboardThunks';
import { createCaret } from '../../src/utils/textEdit';
import { launchStore } from '../launchStore';

const launchWithInput = lastInput => launchStore({ settings: { lastInput } });

describe('the Paste button', () => {
  test('replaces the input', async () => {
    const app = await launchWithInput('32+5');

    await app.paste('2,2');

    expect(app.getField()).toBe('2.2');
  });

  test('appends after a trailing operator', async () => {
    const app = await launchWithInput('32+');

    await app.paste('2,2');

    expect(app.getField()).toBe('32+2.2');
  });

  test('replaces the whole input when the text has a unit', async () => {
    const app = await launchWithInput('32+');

    await app.paste('5 psi');

    expect(app.getState().converter).toMatchObject({ input: '5', sourceUnitId: 'psi' });
  });

  test('refuses to append a bracketed calculation', async () => {
    const app = await launchWithInput('2*');

    await app.paste('(3+4)');

    expect(app.getToast()).toBe('Could not read that number');
  });

  test('refuses to append past 64 characters', async () => {
    const app = await launchWithInput('1+'.repeat(31));

    await app.paste('123');

    expect(app.getToast()).toBe('That text is too long to paste');
  });

  test('refuses megabytes of text', async () => {
    const app = await launchWithInput('');

    await app.paste('1 '.repeat(5_000_000));

    expect(app.getToast()).toBe('That text is too long to paste');
  });

  test('keeps the input and names the cause when the clipboard throws', async () => {
    const app = await launchWithInput('32');
    app.clipboard.shouldFail = true;

    await app.paste('5');

    expect(app.getField()).toBe('32');
    expect(app.getToast()).toBe('Could not read the clipboard');
  });
});

describe('a paste at the caret', () => {
  test.each([
    ['+5', '32+5'],
    ['x2', '32×2'],
    ['÷−2', '32÷−2'],
  ])('keeps the leading operator of %s after a number', async (text, field) => {
    const app = await launchWithInput('32');

    app.dispatch(pasteText(text, createCaret(2)));

    expect(app.getField()).toBe(field);
  });

  test('drops a plus sign after an operator', async () => {
    const app = await launchWithInput('32*');

    app.dispatch(pasteText('+5', createCaret(3)));

    expect(app.getField()).toBe('32×5');
  });

  test('refuses to extend a number past 15 digits', async () => {
    const app = await launchWithInput('12345678');

    app.dispatch(pasteText('12345678', createCaret(8)));

    expect(app.getToast()).toBe('Up to 15 digits per number');
  });
});
