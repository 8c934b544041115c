module.exports = { displayName: 'screens', rootDir: '../..', testMatch: ['<rootDir>/test/screens/**/*.spec.js'] }
