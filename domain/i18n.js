import { createInstance } from "i18next";
import de from "./locales/de.json" with { type: "json" };
import en from "./locales/en.json" with { type: "json" };
import es from "./locales/es.json" with { type: "json" };
import fr from "./locales/fr.json" with { type: "json" };
import it from "./locales/it.json" with { type: "json" };
import pl from "./locales/pl.json" with { type: "json" };

export const LOCALES = { de, en, fr, it, es, pl };

/** The one i18next instance. The app switches its language; everyone else asks for a `translator`. */
export const i18n = createInstance();

i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(LOCALES).map(([language, translation]) => [language, { translation }]),
  ),
  // Texts go into React, PDF, CSV and plain-text mail, never into HTML.
  interpolation: { escapeValue: false },
});

export const translator = (language) => i18n.getFixedT(language);
