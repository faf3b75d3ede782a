/** Hides the log of the failures that the tests of one `describe` block cause. */
export function muteConsole(...methods: ('warn' | 'error')[]): void {
  let spies: jest.SpyInstance[] = [];
  beforeEach(() => {
    spies = methods.map(method =>
      jest.spyOn(console, method).mockImplementation(() => {}),
    );
  });
  afterEach(() => spies.forEach(spy => spy.mockRestore()));
}
