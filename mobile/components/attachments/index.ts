export * from './AttachmentPicker'
export * from './AttachmentTile'
export * from './UploadRow'
