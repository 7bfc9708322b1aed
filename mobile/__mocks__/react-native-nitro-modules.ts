// Without its native module, MMKV runs in memory.
export {};
