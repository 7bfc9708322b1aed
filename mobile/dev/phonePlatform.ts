export { createDeviceServices } from "@/app/services/createDeviceServices";
export { createAuthPersistence } from "@/shared/adapters/firebase/createAuthPersistence";
