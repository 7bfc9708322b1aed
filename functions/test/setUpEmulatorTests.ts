// The Firestore emulator can corrupt a client's gRPC stream (firebase/firebase-tools#8654), and can miss a write that
// commits while a listener starts. Only tests of the client SDK are retried, so a race in a function fails at once.
const isClientSdkTest = /\/(mobile|rules)\//.test(expect.getState().testPath);
if (isClientSdkTest) jest.retryTimes(3, { logErrorsBeforeRetry: true });
