/** The text of each MatchNotice code. */
export const NOTICES_BY_CODE = {
  video_truncated: {
    title: 'The video ends early',
    message: 'The file was cut short. We kept everything that could be read.',
  },
  video_parts_missing: {
    title: 'Part of the video is missing',
    message: 'Some of it was damaged or hasn’t arrived yet. Anything that arrives is added.',
  },
};
