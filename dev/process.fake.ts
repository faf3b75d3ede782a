import type { Unsubscribe } from '../src/types/services';

/** One run of the app. Every fake service is bound to one, and ends with it. */
export interface FakeProcess {
  isAlive(): boolean;
  /**
   * Runs `operation` asynchronously, after `delayMs`. Once the process is
   * killed, `operation` does not run and the promise never settles.
   */
  run<Result>(
    operation: () => Result | Promise<Result>,
    delayMs?: number,
  ): Promise<Result>;
  /** Keeps `member` in `members` until it is removed or the process is killed. */
  register<Member>(members: Set<Member>, member: Member): Unsubscribe;
  kill(): void;
}

function suspendForever(): Promise<never> {
  return new Promise(() => {});
}

export function createFakeProcess(): FakeProcess {
  const cleanups = new Set<Unsubscribe>();
  let isAlive = true;

  return {
    isAlive: () => isAlive,

    async run(operation, delayMs = 0) {
      // No timer for a delay of 0: the call then settles under fake timers too.
      await (delayMs > 0
        ? new Promise<void>(resolve => setTimeout(resolve, delayMs))
        : Promise.resolve());
      if (!isAlive) {
        return suspendForever();
      }
      try {
        return await operation();
      } finally {
        if (!isAlive) {
          await suspendForever();
        }
      }
    },

    register(members, member) {
      const unregister = (): void => {
        members.delete(member);
        cleanups.delete(unregister);
      };
      if (isAlive) {
        members.add(member);
        cleanups.add(unregister);
      }
      return unregister;
    },

    kill() {
      isAlive = false;
      cleanups.forEach(unregister => unregister());
    },
  };
}
