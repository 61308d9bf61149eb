import { MINUTE } from '../../../rules/time.js';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE;

export const { useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes the image picker's asset: a `file` in a browser, a `uri` on a phone. Gives the photo's URL. */
    uploadPhoto: build.mutation({
      query({ file, uri, mimeType = 'image/jpeg' }) {
        const data = new FormData();
        data.append('photo', file ?? { uri, type: mimeType, name: 'photo' });
        return { url: '/photos', method: 'POST', data, timeout: UPLOAD_TIMEOUT_MS };
      },
      transformResponse: ({ photoUrl }) => photoUrl,
    }),
  }),
});
