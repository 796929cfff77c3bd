// The release configuration under its own name and identifiers, so that both can be installed.
const { expo } = require("../app.json");

const IDENTIFIER = "app.windway.dev";
const baseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...baseConfig,
  name: "Windway Dev",
  slug: "windway-dev",
  scheme: "windway-dev",
  platforms: [...baseConfig.platforms, "web"],
  ios: { ...baseConfig.ios, bundleIdentifier: IDENTIFIER },
  android: { ...baseConfig.android, package: IDENTIFIER },
  extra: {
    apiPort: Number(process.env.API_PORT ?? 8000),
    termsUrl: process.env.TERMS_URL ?? "https://example.com/terms",
    privacyUrl: process.env.PRIVACY_URL ?? "https://example.com/privacy",
  },
};
