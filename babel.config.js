module.exports = {
  presets: ["babel-preset-expo"],
  // Inlines the drizzle-kit migration files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
