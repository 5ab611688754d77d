import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './processes.mjs';

// Production packages also depend on these bundlers, compilers and type definitions, none of which is in the app.
const BUILD_TOOL_PATTERNS = [
    /^@types\//,
    /^@babel\/(?!runtime)|^babel-|^metro-(?!runtime)|^hermes-|^yargs$/,
    /^@expo\/(?!dom-webview|metro-runtime)|^expo-modules-autolinking$|^expo-build-properties$/,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
];
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^[ \t*#]*Copyright:? (?:\([cC]\)|©|\d{4}|(?!Holder)[A-Z][a-z]).*$/gm;
// For packages that ship no licence file.
const COPYRIGHTS_BY_PACKAGE = {
    '@mediapipe/face_detection':
        'BlazeFace model: Copyright The MediaPipe Authors\nIts runtime, TensorFlow Lite: Copyright The TensorFlow Authors',
};

function findInstallPath(lockedPackages, parentPath, packageName) {
    const installPath = path.posix.join(parentPath, 'node_modules', packageName);
    if (installPath in lockedPackages || parentPath === '.') {
        return installPath;
    }
    return findInstallPath(lockedPackages, path.posix.dirname(parentPath), packageName);
}

function listProductionPackages(lockedPackages) {
    // Map iteration also visits the entries that are added during it.
    const namesByPath = new Map([['', 'root']]);
    for (const parentPath of namesByPath.keys()) {
        Object.keys(lockedPackages[parentPath].dependencies ?? {})
            .filter(name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)))
            .forEach(name => namesByPath.set(findInstallPath(lockedPackages, parentPath, name), name));
    }
    namesByPath.delete('');

    const pathsByName = new Map([...namesByPath].map(([installPath, name]) => [name, installPath]));
    return [...pathsByName.keys()].sort().map(name => ({ name, installPath: pathsByName.get(name) }));
}

async function readLicenseFiles(installPath) {
    const directory = path.join(REPOSITORY_DIRECTORY, installPath);
    const fileNames = (await readdir(directory)).filter(fileName => LICENSE_FILE_PATTERN.test(fileName)).sort();
    const texts = await Promise.all(fileNames.map(fileName => readFile(path.join(directory, fileName), 'utf8')));
    return texts.join('\n\n');
}

function splitLicenseText(text) {
    const copyrightLines = (text.match(COPYRIGHT_LINE_PATTERN) ?? []).map(line => line.replace(/^[\s*#]+/, '').trim());
    const paragraphs = text
        .replace(COPYRIGHT_LINE_PATTERN, '')
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
    return { copyright: [...new Set(copyrightLines)].join('\n'), terms: paragraphs.filter(Boolean).join('\n\n') };
}

// The length is part of the weight, because several packages ship only a short reference to their licence.
function selectRepresentativeTerms(packages) {
    const allTerms = packages.map(({ terms }) => terms);
    const getWeight = terms => terms.length * allTerms.filter(otherTerms => otherTerms === terms).length;
    return allTerms.toSorted((first, second) => getWeight(second) - getWeight(first))[0];
}

/** Returns the app's npm packages as `[{ licenseId, terms, packages: [{ name, copyright }] }]`, with each licence's terms once. */
export async function collectLicenses() {
    const { packages: lockedPackages } = JSON.parse(
        await readFile(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'),
    );
    const packagesByLicense = {};
    for (const { name, installPath } of listProductionPackages(lockedPackages)) {
        const licenseId = lockedPackages[installPath].license ?? name;
        packagesByLicense[licenseId] ??= [];
        packagesByLicense[licenseId].push({ name, ...splitLicenseText(await readLicenseFiles(installPath)) });
    }

    return Object.entries(packagesByLicense)
        .map(([licenseId, packages]) => ({
            licenseId,
            terms: selectRepresentativeTerms(packages),
            packages: packages.map(({ name, copyright }) => ({ name, copyright: COPYRIGHTS_BY_PACKAGE[name] ?? copyright })),
        }))
        .sort((first, second) => second.packages.length - first.packages.length);
}
