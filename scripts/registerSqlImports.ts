// Import this first, in Node code that opens the app's database without the project's Babel config.
// It makes an imported .sql file a string, as babel-plugin-inline-import does for Metro and Jest.
import { readFileSync } from "node:fs";

require.extensions[".sql"] = (module, path) => {
  module.exports = readFileSync(path, "utf8");
};
