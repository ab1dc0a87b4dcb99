let clockSpy = null;

/** Fixes Date.now at timestamp until the end of the test. Timers keep running. */
export function setClock(timestamp) {
  clockSpy = jest.spyOn(Date, "now").mockReturnValue(timestamp);
}

afterEach(() => clockSpy?.mockRestore());
