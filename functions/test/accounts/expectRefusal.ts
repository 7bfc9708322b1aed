export function expectRefusal(promise, reason, otherDetails = {}) {
  return expect(promise).rejects.toMatchObject({ details: { reason, ...otherDetails } });
}
