declare const stopSandbox: () => Promise<void>;

export default () => stopSandbox();
