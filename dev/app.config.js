const config = require("../app.config")({ assetDirectory: "../assets" });

module.exports = { ...config, platforms: [...config.platforms, "web"], web: { output: "single" } };
