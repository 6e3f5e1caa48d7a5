import { Platform } from "react-native";
import { later } from "../system";

export const isIos = Platform.OS === "ios";

export const audioSession = {};
beforeEach(() => void Object.assign(audioSession, { mode: {}, isActive: !isIos }));

/** It replaces the whole mode, so what is left out is off. */
export async function setAudioModeAsync(mode) {
  await later();
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode)
    throw new Error("Impossible audio mode");
  audioSession.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  await later();
  audioSession.isActive = isActive;
}

/** Like the library's objects, it tells of events on a later turn, and is of no use once released. */
export class SharedObject {
  #listeners = new Set();
  #living;

  constructor(living) {
    this.#living = living.add(this);
  }

  addListener(_event, listener) {
    this.#listeners.add(listener);
    return { remove: () => this.#listeners.delete(listener) };
  }

  emit(event) {
    later().then(() => this.#listeners.forEach((listener) => listener(event)));
  }

  assertAlive() {
    if (!this.#living.has(this)) throw new Error("The shared object was already released");
  }

  release() {
    this.#living.delete(this);
  }
}
