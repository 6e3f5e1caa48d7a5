import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const ban = (regex, message) => ({ regex, message });
const imports = (files, ...patterns) => ({
  files,
  ignores: ["**/*.test.js"],
  rules: { "no-restricted-imports": ["error", { patterns: [TOOLING, ...patterns] }] },
});
const workspaces = (names) =>
  ban(
    `^(@oranota/|(\\.\\./)+)(${names})(/|$)`,
    "Imports run one way: app → client → domain ← server.",
  );

const TOOLING = ban(
  "^(@oranota/|(\\.\\./)+)(dev|test|bench)(/|$)",
  "Release code is handed its stand-ins.",
);
const PLATFORM = ban(
  "^(node:|react|expo|@expo|@react)",
  "This code runs on a phone, in a browser and under Node.",
);
const LIBS = ban("/libs(/|$)", "Only entry points import libs/. Use useRuntime().services.");
const PAST_THE_DOOR = ban("/features/[^/]+/", "Import a feature through its index.js.");
const otherFeatures = (up) =>
  ban(
    `^(\\.\\./){${up}}[^.]|/(features|screens|navigators)/`,
    "Features do not import each other; screens put them together.",
  );

const WORD = "/[A-Za-zÀ-ž]{2}/";
const TEXT_PROP =
  "JSXAttribute[name.name=/^(title|subtitle|label|text|hint|detail|message|placeholder|aria-label|accessibilityLabel)$/]";
const TEXT_KEY = "Property[key.name=/^(title|label|message|confirmLabel|cancelLabel)$/]";
const SHOWN = `:matches(JSXElement, JSXFragment, ${TEXT_PROP}) > JSXExpressionContainer`;
const WRITTEN_TEXT = [
  `JSXText[value=${WORD}]`,
  `:matches(${TEXT_PROP}, ${TEXT_KEY}, ${SHOWN}) > Literal[raw=/^"/][value=${WORD}]`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > Literal[raw=/^"/][value=${WORD}]`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
].map((selector) => ({ selector, message: "Text belongs in domain/locales." }));

const NOT_IN_HERMES = [
  "toSorted",
  "groupBy",
  "fromAsync",
  "formatToParts",
  "DisplayNames",
  "ListFormat",
  "RelativeTimeFormat",
  "Segmenter",
].map((property) => ({ property, message: "A phone's engine, Hermes, lacks it." }));

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo"]),
  js.configs.recommended,
  {
    files: ["{server,dev,test,bench}/**", "*.js", "app/*.{config.js,mjs}", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["{domain,client}/**"], languageOptions: { globals: globals["shared-node-browser"] } },
  {
    files: ["{app,dev/app,test/phone}/**/*.js"],
    extends: [expo],
    // These parse every imported package, which is slow; the bundler finds what they would.
    rules: Object.fromEntries(
      ["namespace", "named", "default", "no-named-as-default", "no-named-as-default-member"].map(
        (rule) => [`import/${rule}`, "off"],
      ),
    ),
  },
  { files: ["app/**/*.test.js", "test/phone/**"], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "prefer-const": ["error", { destructuring: "all" }],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", varsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["{domain,client,app/src}/**"],
    ignores: ["**/*.{test,web}.js"],
    rules: { "no-restricted-properties": ["error", ...NOT_IN_HERMES] },
  },
  imports(["domain/**"], PLATFORM, workspaces("app|client|server")),
  imports(["client/**"], PLATFORM, workspaces("app|server")),
  imports(["server/**"], workspaces("app|client")),
  imports(["app/src/**"], workspaces("server"), LIBS, PAST_THE_DOOR),
  imports(["app/src/features/*/*.js"], workspaces("server"), LIBS, otherFeatures(1)),
  imports(["app/src/features/*/*/*.js"], workspaces("server"), LIBS, otherFeatures(2)),
  {
    files: ["app/src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: { "no-restricted-syntax": ["error", ...WRITTEN_TEXT] },
  },
]);
