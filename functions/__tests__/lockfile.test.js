import ROOT_LOCKFILE from '../../package-lock.json';
import FUNCTIONS_LOCKFILE from '../package-lock.json';
import FUNCTIONS_MANIFEST from '../package.json';

function listPackageVersions({ packages }) {
    return Object.entries(packages)
        .filter(([packagePath]) => packagePath.includes('node_modules/'))
        .map(([packagePath, { version }]) => `${packagePath.split('node_modules/').at(-1)}@${version}`);
}

// docs/deployment.md has the commands that update the lockfile.
test('the lockfile has the dependencies of package.json', () => {
    expect(FUNCTIONS_LOCKFILE.packages[''].dependencies).toEqual(FUNCTIONS_MANIFEST.dependencies);
});

test('the lockfile deploys only versions that the tests run', () => {
    const testedVersions = new Set(listPackageVersions(ROOT_LOCKFILE));

    expect(listPackageVersions(FUNCTIONS_LOCKFILE).filter(version => !testedVersions.has(version))).toEqual([]);
});
