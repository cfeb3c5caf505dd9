/** The text of each MatchNotice code. `fix` is the correction that a coach can make about it. */
export const NOTICES_BY_CODE = {
  video_truncated: {
    title: 'The video ends early',
    message: 'The file was cut short. We kept everything that could be read.',
  },
  video_parts_missing: {
    title: 'Part of the video is missing',
    message: 'Some of it was damaged or hasn’t arrived yet. Anything that arrives is added.',
  },
  no_court: {
    title: 'The court lines weren’t clear',
    message:
      'This match has rallies and touches, but no positions, speeds or heatmaps. Filming from behind the end line, above head height and with all four corners in view, gives them.',
    fix: {name: 'court', label: 'Mark the court'},
  },
  provisional_home: {
    title: 'We’re not sure which team is yours',
    message:
      'The jersey numbers didn’t match your roster, so the team nearest the camera is shown as yours. The match stays out of season figures until a coach picks the side.',
    fix: {name: 'side', label: 'Pick your side'},
  },
  uncertain_score: {
    title: 'The score may be off',
    message: 'Some rallies or their winners weren’t clear in the video.',
    fix: {name: 'scores', label: 'Enter the set scores'},
  },
  portrait_video: {
    title: 'Filmed upright',
    message:
      'Much of the court is outside the picture, so touches and positions are missed. Hold the phone sideways next time.',
  },
  moving_camera: {
    title: 'The camera was moving',
    message:
      'Positions, speeds and heatmaps need a still camera, and some touches may be missed. A tripod helps most.',
  },
};
