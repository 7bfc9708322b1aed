export { AboutScreen as default } from "@/widgets/about";
