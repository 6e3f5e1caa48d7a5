/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  de: "Deutsch",
  en: "English",
  fr: "Français",
  it: "Italiano",
  es: "Español",
  pl: "Polski",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** The first of the wishes that Oranota speaks, else English. */
export const pickLanguage = (...wishes) => wishes.find((wish) => LANGUAGES.includes(wish)) ?? "en";
