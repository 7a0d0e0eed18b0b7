export { createFolderStorage } from './folder';
export { createS3Storage, type S3Settings } from './s3';
export type { Storage } from './storage';
