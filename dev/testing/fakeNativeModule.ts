/** An Expo native module whose `methods` are Jest mocks, reset before each test. */
export function createNativeModule(methods) {
  // Importing the class from 'expo' would resolve native modules before they are replaced.
  const nativeModule = new globalThis.expo.NativeModule();
  function resetMethods() {
    for (const [name, method] of Object.entries(methods)) nativeModule[name] = jest.fn(method);
  }
  resetMethods();
  beforeEach(resetMethods);
  return nativeModule;
}

export const createUnsettledPromise = () => new Promise(() => undefined);

export const resolveAfterDelay = (delayMs, value?) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));
