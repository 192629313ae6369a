const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescript = require("typescript-eslint");

/** Layers of src/, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  "App.tsx",
  "navigation",
  "features",
  "routes.ts",
  "components",
  "theme",
  "state",
  "services",
  "storage",
  "device",
  "domain"
].map((layer) => `./src/${layer}`);

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_METHODS = [
  "sendBeacon",
  "openURL",
  "upload",
  "createUploadTask",
  "downloadFileAsync",
  "createDownloadTask"
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1)
  })),
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e", "./bench"] },
  {
    target: LAYERS.filter((layer) => layer !== "./src/device"),
    from: "./src/device/expo"
  },
  { target: "./src/features/**/*", from: "./src/features/*/screens/*" },
  { target: "./src/features/*/queries.ts", from: "./src/features/**/*" }
];

module.exports = defineConfig(
  { ignores: ["**/build", "android", "ios", "**/.expo"] },
  expo,
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.recommended] },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } }
  },
  {
    files: ["index.ts", "{src,dev,bench,scripts}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true }
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }]
    }
  },
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      // Node exposes no named exports for the UMD packages that the tests use.
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always"
        }
      ]
    }
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      // Errors can contain diary content, and system logs are readable outside the app.
      "no-console": "error",
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({ property }))
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: [
                "expo/fetch",
                "expo-updates",
                "expo-media-library",
                "expo-file-system/legacy"
              ]
            },
            { regex: "^expo-", importNamePattern: "PushToken|Download|Upload" }
          ]
        }
      ]
    }
  },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|drizzle)" }] }
      ]
    }
  }
);
