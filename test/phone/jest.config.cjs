module.exports = { displayName: 'phone', rootDir: '../..', testMatch: ['<rootDir>/test/phone/**/*.spec.js'] }
