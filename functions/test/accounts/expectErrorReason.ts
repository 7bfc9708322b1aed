export function expectErrorReason(promise, reason, otherDetails = {}) {
  return expect(promise).rejects.toMatchObject({ details: { reason, ...otherDetails } });
}
