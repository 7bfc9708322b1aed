export { useVault } from "./model/useVault";
export { createVaultStore, startVaultLock } from "./model/vaultStore";
export { AppSwitcherCover } from "./ui/AppSwitcherCover";
export { LockedScreen, VaultGate } from "./ui/VaultGate";
