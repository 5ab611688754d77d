import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';

const READER_DIRECTORY = import.meta.dirname;
const OUTPUT_DIRECTORY = path.join(READER_DIRECTORY, '..', 'functions', 'generated');
const FONT_VERSION = createRequire(import.meta.url)('@fontsource/eb-garamond/package.json').version;
const BROWSER_TARGETS = ['chrome100', 'firefox100', 'safari15'];

async function bundleReader() {
    const { outputFiles } = await build({
        entryPoints: [path.join(READER_DIRECTORY, 'main.js')],
        outdir: OUTPUT_DIRECTORY,
        // One version suffix compresses better than a hash per file, and also allows unlimited caching.
        assetNames: `fonts/[name]-${FONT_VERSION.replaceAll('.', '-')}`,
        // Every browser in BROWSER_TARGETS reads WOFF2.
        loader: { '.woff2': 'file', '.woff': 'empty' },
        target: BROWSER_TARGETS,
        charset: 'utf8',
        bundle: true,
        minify: true,
        write: false,
    });
    const listFiles = extension => outputFiles.filter(file => file.path.endsWith(extension));
    // The empty loader leaves this source behind, which Chromium reports as a request.
    const style = listFiles('.css')[0].text.replaceAll(',url() format("woff")', '');
    return { script: listFiles('.js')[0].text, style, fontFiles: listFiles('.woff2') };
}

function createHashSource(text) {
    return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function createContentSecurityPolicy({ script, style }) {
    return [
        "default-src 'none'",
        `script-src ${createHashSource(script)}`,
        `style-src ${createHashSource(style)}`,
        "font-src 'self'",
        "connect-src 'self'",
        'img-src data:',
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ].join('; ');
}

async function createPageTemplate({ script, style }) {
    const template = await readFile(path.join(READER_DIRECTORY, 'index.html'), 'utf8');
    const [head, body, tail] = template.replace(/\s+/g, ' ').split(/<!-- (?:style|scripts) -->/);
    return {
        htmlBeforeData: `${head}<style>${style}</style>${body}<script id="page-data" type="application/json">`,
        htmlAfterData: `</script><script>${script}</script>${tail}`,
        contentSecurityPolicy: createContentSecurityPolicy({ script, style }),
    };
}

const bundle = await bundleReader();
await mkdir(path.join(OUTPUT_DIRECTORY, 'fonts'), { recursive: true });
await Promise.all(bundle.fontFiles.map(file => writeFile(file.path, file.contents)));
await writeFile(path.join(OUTPUT_DIRECTORY, 'page.json'), JSON.stringify(await createPageTemplate(bundle)));
