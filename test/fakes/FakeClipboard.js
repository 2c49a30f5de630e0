export class FakeClipboard {
  text = '';
  shouldFail = false;

  async getString() {
    this.throwIfFailing();
    return this.text;
  }

  setString(text) {
    this.throwIfFailing();
    this.text = text;
  }

  throwIfFailing() {
    if (this.shouldFail) {
      throw new Error('Clipboard is unavailable');
    }
  }
}
