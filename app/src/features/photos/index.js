export { default as PhotoGallery } from "./components/PhotoGallery";
export { default as PhotoPicker } from "./components/PhotoPicker";
export { default as PhotoRecovery } from "./components/PhotoRecovery";
