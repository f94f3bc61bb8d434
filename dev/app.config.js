const { expo } = require("../app.json");

// Asset and plugin paths are relative to the project root, which is dev/ here.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, "web"] };
