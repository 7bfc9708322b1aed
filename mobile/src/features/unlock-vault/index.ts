export { useVault } from "./model/useVault";
export { startVaultLock } from "./model/vaultStore";
export { AppSwitcherCover } from "./ui/AppSwitcherCover";
export { LockedScreen, VaultGate } from "./ui/VaultGate";
