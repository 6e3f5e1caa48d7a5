// A phone runs the app only once, so there is nobody to take turns with.
export default { claim: async () => "own", reload: null };
