export { exportPreview as default } from "@/dev/static-preview";
