import { createContext, runInContext } from 'node:vm';

/** The properties that the worklets Babel plugin adds to a function. */
interface Worklet {
  __closure?: unknown[];
  __initData: { code: string };
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__initData' in value;
}

/**
 * Stands in for a worklet runtime. It rebuilds each worklet from its compiled
 * source and its captured values in a separate realm, so a variable that the
 * plugin did not capture is a ReferenceError, as on the camera's thread.
 * `runtimeFunctions` are the only other functions that a worklet may call.
 */
export function createWorkletRuntime(runtimeFunctions: unknown[]) {
  const context = createContext();

  function transferValue(value: unknown): unknown {
    if (isWorklet(value)) {
      return runInContext(value.__initData.code, context).bind({
        __closure: value.__closure?.map(transferValue),
      });
    }
    if (typeof value === 'function' && !runtimeFunctions.includes(value)) {
      const callRemoteFunction = () => {
        throw new Error(`${value.name} is not a worklet`);
      };
      return Object.assign(callRemoteFunction, { remoteFunction: value });
    }
    return value;
  }

  return {
    runWorklet(worklet: unknown): void {
      const transferredWorklet = transferValue(worklet);
      if (typeof transferredWorklet !== 'function') {
        throw new TypeError('worklet must be a function');
      }
      transferredWorklet();
    },
  };
}
