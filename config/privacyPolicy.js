const { readFileSync } = require('node:fs');
const path = require('node:path');

const BLOCK_TYPES_BY_PREFIX = { '## ': 'heading', '- ': 'listItem' };

/** Returns the privacy policy as `[{ type, text }]` for the app and the web page: one block per line, without the title. */
function readPolicyBlocks(languageId) {
    const fileName = languageId === 'en' ? 'PRIVACY_POLICY.md' : `PRIVACY_POLICY.${languageId}.md`;
    const markdown = readFileSync(path.join(__dirname, '..', fileName), 'utf8');
    const [, ...lines] = markdown.split(/\r?\n/).filter(Boolean);

    return lines.map(line => {
        const [, prefix, text] = /^(## |- )?(.*)$/.exec(line);
        return { type: BLOCK_TYPES_BY_PREFIX[prefix] ?? 'paragraph', text };
    });
}

module.exports = { readPolicyBlocks };
