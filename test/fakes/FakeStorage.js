/** In-memory storage that can fail, and can hold writes to complete them in any order. */
export class FakeStorage {
  /** The keys passed to `set` and `remove`, in call order. */
  writtenKeys = [];
  failingReadCount = 0;
  shouldFailWrites = false;
  shouldHoldWrites = false;
  /** One function per held write, which completes it. */
  heldWrites = [];

  constructor(entries = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async get(key) {
    if (this.failingReadCount > 0) {
      this.failingReadCount -= 1;
      throw new Error(`Read of ${key} failed`);
    }
    return this.entries.get(key) ?? null;
  }

  async set(key, value) {
    await this.startWrite(key);
    this.entries.set(key, value);
  }

  async remove(key) {
    await this.startWrite(key);
    this.entries.delete(key);
  }

  async startWrite(key) {
    const shouldFail = this.shouldFailWrites;
    this.writtenKeys.push(key);
    if (this.shouldHoldWrites) {
      await new Promise(resolve => this.heldWrites.push(resolve));
    }
    if (shouldFail) {
      throw new Error(`Write of ${key} failed`);
    }
  }

  /** Returns the parsed data under `pascaline.<name>`. */
  getData(name) {
    return JSON.parse(this.entries.get(`pascaline.${name}`)).data;
  }
}
