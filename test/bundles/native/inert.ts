/** Accepts any call, and does nothing beyond the members given. */
export const inert = (members: object = {}, result?: () => unknown) =>
  new Proxy(members, {
    get: (given, name) => (name in given ? given[name] : () => result?.()),
  });

export const withConstants = (constants: object, methods: object = {}) => ({
  getConstants: () => constants,
  ...constants,
  ...methods,
});

/** What `NativeEventEmitter` wants of a module. */
export const emitsEvents = { addListener() {}, removeListeners() {} };
