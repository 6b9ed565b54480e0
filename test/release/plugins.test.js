import { execFileSync } from 'node:child_process';
import withHttpKeepAlive from '../../plugins/withHttpKeepAlive.cjs';

const TEMPLATE_PATH = 'package/android/app/src/main/java/com/helloworld/MainApplication.kt';
const template = execFileSync('tar', ['-xzOf', 'node_modules/expo/template.tgz', TEMPLATE_PATH], {
  encoding: 'utf8',
});

async function applyPlugin(contents) {
  const { mainApplication } = withHttpKeepAlive({}).mods.android;
  return (await mainApplication({ mods: {}, modRequest: {}, modResults: { contents } })).modResults.contents;
}

test('Android’s HTTP client is configured before React Native loads', async () => {
  expect(await applyPlugin(template)).toMatch(
    /setOkHttpClientFactory.*pingInterval.*loadReactNative\(this\)/s,
  );
});

test('a second prebuild adds nothing', async () => {
  const contents = await applyPlugin(template);
  expect(await applyPlugin(contents)).toBe(contents);
});
