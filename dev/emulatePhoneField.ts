/** Gives the browser's input the focus and scroll behavior of a phone's text field. */
export function emulatePhoneField() {
  // A tap on a button does not take the focus from the field.
  document.addEventListener('mousedown', event => {
    if (!(event.target instanceof HTMLInputElement)) {
      event.preventDefault();
    }
  });

  // react-native-web ignores `submitBehavior` and blurs the field in a timeout after Enter.
  document.addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key === 'Enter' && target instanceof HTMLInputElement) {
        target.addEventListener('blur', () => target.focus(), { once: true });
      }
    },
    { capture: true },
  );

  // The browser scrolls to the caret only for typed text, not for text that the keypad sets.
  document.addEventListener('selectionchange', () => {
    requestAnimationFrame(() => {
      const field = document.activeElement;
      if (field instanceof HTMLInputElement && field.selectionStart === field.value.length) {
        field.scrollLeft = field.scrollWidth;
      }
    });
  });
}
