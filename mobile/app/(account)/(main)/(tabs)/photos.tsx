export { PhotoVaultScreen as default } from "@/widgets/photo-vault";
