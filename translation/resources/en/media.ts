export const media = {
  add: 'Add photos or videos',
  addedCount: '{{current}} of {{max}}',
  importing_one: 'Adding {{count}} item…',
  importing_other: 'Adding {{count}} items…',
  library: 'Choose from library',
  takePhoto: 'Take a photo',
  recordVideo: 'Record a video',
  limits:
    'Up to {{max}} per session, and videos up to {{seconds}} seconds. Photos are saved without their location.',
  cameraDeniedTitle: 'Camera access is off',
  cameraDeniedMessage:
    'To take photos and videos here, allow Glassoff to use the camera in your phone’s settings.',
  libraryDeniedTitle: 'Photo access is off',
  libraryDeniedMessage:
    'To add from your library, allow Glassoff to use your photos in your phone’s settings.',
  cameraUnavailable:
    'The camera isn’t available right now. You can still choose from your library.',
  pickerFailed: 'That didn’t open. Try again, or pick something else.',
  full: 'A session holds up to {{max}} photos and videos. Remove one to add another.',
  refusals: {
    tooMany_one:
      'A session holds up to {{max}} photos and videos, so {{count}} wasn’t added.',
    tooMany_other:
      'A session holds up to {{max}} photos and videos, so {{count}} weren’t added.',
    videoTooLong_one:
      'A video is longer than {{seconds}} seconds. Trim it in your photo library, then add it again.',
    videoTooLong_other:
      '{{count}} videos are longer than {{seconds}} seconds. Trim them in your photo library, then add them again.',
    videoTooLarge_one:
      'A video is larger than {{videoMegabytes}} MB. Trim it, then add it again.',
    videoTooLarge_other:
      '{{count}} videos are larger than {{videoMegabytes}} MB. Trim them, then add them again.',
    photoTooLarge_one:
      'A photo is larger than {{photoMegabytes}} MB, so it wasn’t added.',
    photoTooLarge_other:
      '{{count}} photos are larger than {{photoMegabytes}} MB, so they weren’t added.',
    unsupportedVideo_one:
      'A video isn’t an MP4 or MOV file, so it wasn’t added.',
    unsupportedVideo_other:
      '{{count}} videos aren’t MP4 or MOV files, so they weren’t added.',
    importFailed_one:
      'An item couldn’t be added. It may be damaged, or your phone may be out of space.',
    importFailed_other:
      '{{count}} items couldn’t be added. They may be damaged, or your phone may be out of space.',
  },
  photo: 'Photo',
  video: 'Video',
  photoPosition: 'Photo {{position}} of {{total}}',
  videoPosition: 'Video {{position}} of {{total}}',
  counter: '{{position}} / {{total}}',
  editPhoto: 'Edit photo',
  edited: 'Edited',
  restoreOriginal: 'Restore original',
  remove: 'Remove',
  removeItem: 'Remove {{item}}',
  percent: '{{percent}}%',
  uploadWaiting: 'Waiting to upload',
  uploading: 'Uploading, {{percent}}%',
  retryUpload: 'Retry upload',
  downloading: 'Getting the full size',
  offlineTitle: 'Waiting for a connection',
  offlineMessage: 'The full version isn’t on this phone yet.',
  downloadFailedTitle: 'That didn’t load',
  downloadFailedMessage: 'The full version couldn’t be opened just now.',
};

export const gallery = {
  emptyTitle: 'No photos yet',
  emptyMessage: 'Photos from your sessions appear here.',
  photoLabel: 'Photo, {{details}}',
  videoLabel: 'Video, {{details}}',
};

export const viewer = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  openSession: 'Open session: {{details}}',
  original: 'Original',
  showOriginal: 'View original',
  showEdit: 'View edit',
  restoreTitle: 'Restore the original?',
  restoreMessage: 'Your crop, stickers and text will be removed.',
  restored: 'Original restored',
  deletePhotoTitle: 'Delete this photo?',
  deleteVideoTitle: 'Delete this video?',
  deleteMessage:
    'It will be removed from your journal on all your devices. This can’t be undone.',
  deleteEditedMessage:
    'The edit and its original will be removed from your journal on all your devices. This can’t be undone.',
  deleted: 'Deleted',
  uploadFailedTitle: 'Not backed up yet',
  uploadDelayed: 'It’s safe on this phone, and we’ll keep trying.',
  uploadRefused:
    'The server didn’t accept this file. It’s still on this phone.',
  uploadFileMissing: 'The file is no longer on this phone.',
};
