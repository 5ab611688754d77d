module.exports = require('../../app.config');
