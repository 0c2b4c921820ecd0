export class FakeClock {
  #timeMs;

  constructor(isoTime) {
    this.setTime(isoTime);
  }

  getTime() {
    return new Date(this.#timeMs);
  }

  setTime(isoTime) {
    this.#timeMs = Date.parse(isoTime);
  }

  advanceTime(durationMs) {
    this.#timeMs += durationMs;
  }
}
