const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate()';
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SETUP = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder(this)
        .connectTimeout(20, java.util.concurrent.TimeUnit.SECONDS)
        .pingInterval(20, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * React Native's HTTP client on Android has no timeouts, so after a silent loss of signal it keeps
 * sending requests into a dead connection. Pings make it notice and open a new one.
 */
module.exports = function withHttpKeepAlive(config) {
  return withMainApplication(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainApplication.kt has no "${ANCHOR}".`);
    if (!contents.includes(SETUP)) modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + SETUP);
    return modConfig;
  });
};
