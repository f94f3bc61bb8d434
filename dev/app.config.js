const { expo } = require("../app.json");

// Asset paths are relative to the project root, which is dev/ here.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: [...config.platforms, "web"] };
