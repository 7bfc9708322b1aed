export function createFakeDocumentPicker() {
  let document = null;
  return {
    pickDocument: async () => document,
    setFile: (text: string, overrides = {}) => {
      document = {
        uri: "file:///cache/weights.csv",
        name: "weights.csv",
        byteCount: text.length,
        readBytes: async (offset, byteCount) => Buffer.from(text.slice(offset, offset + byteCount), "latin1"),
        ...overrides,
      };
    },
  };
}
