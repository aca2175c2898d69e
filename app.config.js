const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(__dirname, 'app/Locales');

const languages = readdirSync(LOCALES)
  .filter((file) => file.endsWith('.json'))
  .map((file) => path.basename(file, '.json'));

const calendarPrompt = (language) =>
  require(path.join(LOCALES, `${language}.json`)).calendarAccess.systemPrompt;

// Android words its own prompt, so these are for iOS alone.
const systemStrings = (language) => [
  language === 'zh' ? 'zh-Hans' : language,
  {
    ios: {
      NSCalendarsFullAccessUsageDescription: calendarPrompt(language),
      NSCalendarsUsageDescription: calendarPrompt(language),
    },
  },
];

/** Adds to app.json the words that the system shows, from the app's own translations. */
module.exports = ({ config }) => ({
  ...config,
  locales: Object.fromEntries(languages.map(systemStrings)),
  plugins: [
    ['expo-calendar', { calendarPermission: calendarPrompt('en'), remindersPermission: false }],
    ...config.plugins,
  ],
});
