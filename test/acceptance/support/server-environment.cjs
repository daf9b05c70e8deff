const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { fork } = require('node:child_process');
const { once } = require('node:events');
const WebSocket = require('ws');

/** Runs the real server in a child process, and exposes Node's network clients, which the preset stubs. */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.serverProcess = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
    this.exitPromise = once(this.serverProcess, 'exit');
    const [urls] = await Promise.race([once(this.serverProcess, 'message'), this.exitPromise]);
    if (!urls?.controlUrl) throw new Error('The test server exited before it was listening');
    this.global.testEnvironment = { ...urls, fetch, WebSocket };
  }

  async teardown() {
    if (this.serverProcess.connected) this.serverProcess.disconnect();
    const [exitCode] = await this.exitPromise;
    await super.teardown();
    if (exitCode !== 0) throw new Error(`The test server exited with code=${exitCode}`);
  }
};
