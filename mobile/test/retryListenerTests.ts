/**
 * Retries the failed tests of the calling file, each of which must use a Firestore listener. The emulator can corrupt a
 * listen stream (firebase/firebase-tools#8654), and can miss a write that commits while a listener starts.
 */
export function retryListenerTests() {
  jest.retryTimes(3, { logErrorsBeforeRetry: true });
}
