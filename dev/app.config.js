// The dev entry runs in a debug build of the root project, so it has no native settings of its own.
const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, "web"],
  extra: {
    apiPort: Number(process.env.API_PORT ?? 8000),
    termsUrl: process.env.TERMS_URL ?? "https://example.com/terms",
    privacyUrl: process.env.PRIVACY_URL ?? "https://example.com/privacy",
  },
};
