import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import * as english from "./en";

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { ...english } },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export default i18n;
