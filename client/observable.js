export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** State that lives outside React. `get()` gives the same object until a field really changes. */
export function createObservable(initial) {
  const { emit, subscribe } = createEmitter();
  let state = initial;
  return {
    subscribe,
    get: () => state,
    set(fields) {
      if (Object.keys(fields).every((name) => fields[name] === state[name])) return;
      state = { ...state, ...fields };
      emit(state);
    },
  };
}
