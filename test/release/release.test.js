import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LOCAL_DIRECTORY, LOCAL_ENVIRONMENT } from '../../dev/backend/environment.js';
import { DEMO_LOGINS } from '../../dev/demo/demoInstitutes.js';
import { PROJECT_ID } from '../../dev/ports.js';
import { runExpo } from '../support/webApp.js';

const BUILD_TIMEOUT_MS = 1200000;

describe.each(['web', 'android', 'ios'])('the production %s bundle', (platform) => {
  const outputDirectory = path.join(LOCAL_DIRECTORY, 'release', platform);
  const readOutputFiles = (pattern) =>
    fs
      .readdirSync(outputDirectory, { recursive: true })
      .filter((name) => pattern.test(name))
      .map((name) => fs.readFileSync(path.join(outputDirectory, name)));

  beforeAll(() => {
    // Hermes ships no compiler for Linux on Arm.
    const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    return runExpo([
      'export',
      `--platform=${platform}`,
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      ...bytecodeFlags,
    ]);
  }, BUILD_TIMEOUT_MS);

  test('is built only from the entry, the app, the domain and libraries', () => {
    const sources = readOutputFiles(/\.map$/).flatMap((file) => JSON.parse(file).sources);
    expect(sources).toContain('/app/App.js');
    expect(sources.filter((source) => /^\/(dev|test|bench|functions(?!\/domain))\//.test(source))).toEqual(
      [],
    );
  });

  test('holds no test login and no stand-in', () => {
    const bundle = Buffer.concat(readOutputFiles(/\.(js|hbc)$/));
    const devTexts = [
      ...DEMO_LOGINS.map(({ email }) => email),
      PROJECT_ID,
      'local-media/',
      'localDeliveries',
    ];
    expect(['The staff room', ...devTexts].filter((text) => bundle.includes(text))).toEqual([
      'The staff room',
    ]);
  });
});

test(
  'a lone copy of functions/ installs and loads',
  () => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'batchslate-functions-'));
    fs.cpSync('functions', directory, {
      recursive: true,
      filter: (source) => path.basename(source) !== 'node_modules',
    });
    const options = {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, ...LOCAL_ENVIRONMENT },
    };
    execFileSync(
      'npm',
      ['install', '--prefer-offline', '--ignore-scripts', `--prefix=${directory}`],
      options,
    );
    const exportedNames = execFileSync(
      process.execPath,
      ['--eval', 'import("./index.js").then((entry) => console.log(...Object.keys(entry)))'],
      options,
    );
    fs.rmSync(directory, { recursive: true });
    expect(exportedNames.trim()).toBe(
      'expireRequests fanOutAnnouncement requestCode requestToJoin runCommand verifyCode',
    );
  },
  BUILD_TIMEOUT_MS,
);

describe('the app config', () => {
  let config;
  beforeAll(async () => {
    config = JSON.parse((await runExpo(['config', '--type=introspect', '--json'])).stdout);
  });

  test('has its bundle ids', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      'app.batchslate.staff',
      'app.batchslate.staff',
    ]);
  });

  test('names icons that exist', () => {
    expect(
      [config.icon, config.android.adaptiveIcon.foregroundImage, config.web.favicon].map(fs.existsSync),
    ).toEqual([true, true, true]);
  });

  test('asks Android only for the network', () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission'].map(
      ({ $: attributes }) => attributes,
    );
    expect(
      permissions
        .filter((permission) => permission['tools:node'] !== 'remove')
        .map((permission) => permission['android:name']),
    ).toEqual(['android.permission.INTERNET']);
  });

  test('asks iOS only for chosen photos', () => {
    expect(Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
