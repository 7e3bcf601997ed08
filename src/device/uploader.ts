export type Uploader = object;
