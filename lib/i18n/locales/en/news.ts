export default {
  photo: {
    choose: 'Choose photo',
    change: 'Change photo',
    remove: 'Remove photo',
    denied: 'Senlam has no access to your photos. Allow it in Settings to choose one.',
    failed: 'The photo could not be uploaded. Check your connection, or choose another one.',
  },
  errors: {
    invalid_image: 'This file is not a JPEG, PNG or WebP image.',
    too_many_pixels: 'This image is larger than the limit of {{limitMegapixels}} megapixels.',
  },
};
