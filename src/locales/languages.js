// CommonJS, because app.config.js and lingui.config.js read this list too.

/** The app's languages. The first is the source language. `load` returns its compiled catalogue and its date-fns locale. */
const LANGUAGES = [
    { id: 'en', title: 'English', load: () => [require('./generated/en.json'), require('date-fns/locale/en-US').enUS] },
    {
        id: 'zh-Hans',
        title: '简体中文',
        load: () => [require('./generated/zh-Hans.json'), require('date-fns/locale/zh-CN').zhCN],
    },
];

module.exports = { LANGUAGES };
