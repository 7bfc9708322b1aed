import { ConnectionError } from "@/shared/services";

/** Validates both directions against the contract. A function without a handler is unreachable. */
export function createFakeCloudFunctions(network) {
  const handlers = new Map();
  const calls = [];
  return {
    calls,
    setHandler: (contract, handleRequest) => void handlers.set(contract.name, handleRequest),
    callFunction: async (contract, request, options) => {
      calls.push({ name: contract.name, request });
      const handleRequest = handlers.get(contract.name);
      if (!network.isOnline() || !handleRequest) throw new ConnectionError(`${contract.name} got no reply`);
      return contract.responseSchema.parse(await handleRequest(contract.requestSchema.parse(request), options));
    },
  };
}
