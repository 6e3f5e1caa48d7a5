export { default as PhotoGallery } from "./components/PhotoGallery";
