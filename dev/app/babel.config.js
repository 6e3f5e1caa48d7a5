module.exports = require("@oranota/app/babel.config");
