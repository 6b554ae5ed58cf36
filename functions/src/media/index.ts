export { eraseUnattachedImages } from './eraseUnattachedImages';
export { removeImage } from './removeImage';
export { uploadImage } from './uploadImage';
