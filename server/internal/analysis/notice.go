package analysis

import (
	"slices"

	"rallyline/server/internal/analysis/score"
)

// Notice names a limit of a match's analysis.
type Notice string

// The notices.
const (
	NoticeNoRallies       Notice = "no_rallies"
	NoticeNoCourt         Notice = "no_court"
	NoticeProvisionalHome Notice = "provisional_home"
	NoticeUncertainScore  Notice = "uncertain_score"
	NoticePortraitVideo   Notice = "portrait_video"
	NoticeMovingCamera    Notice = "moving_camera"
)

var noticeMessages = map[Notice]string{
	NoticeNoRallies:       "No rallies were found in this video. You can still watch it.",
	NoticeNoCourt:         "We couldn’t find the court, so there are no heatmaps or speeds. Filming from higher up, with all four corners in view, helps.",
	NoticeProvisionalHome: "We couldn’t tell which team is yours. The team nearest the camera, or on the left, is shown as yours, and this match is left out of season stats for now.",
	NoticeUncertainScore:  "Some points aren’t on the video, so the score may be off.",
	NoticePortraitVideo:   "This video was filmed upright, so part of the court is cut off and some touches may be missing. Hold the phone sideways next time.",
	NoticeMovingCamera:    "The camera moves in this video, so heatmaps and speeds may be missing or rough. A tripod gives the best stats.",
}

// GetMessage returns the notice in a coach's words.
func (n Notice) GetMessage() string { return noticeMessages[n] }

func (i *interpretation) listNotices(result Result) []Notice {
	notices := []Notice{}
	addNotice := func(notice Notice, isApplicable bool) {
		if isApplicable {
			notices = append(notices, notice)
		}
	}
	hasRallies := len(result.Rallies) > 0
	addNotice(NoticeNoRallies, !hasRallies)
	addNotice(NoticeNoCourt, hasRallies && i.Evidence.Court == nil)
	addNotice(NoticeProvisionalHome, result.IsHomeProvisional)
	addNotice(NoticeUncertainScore, slices.ContainsFunc(i.decoded.Sets, func(set score.Set) bool { return set.IsInferred }))
	addNotice(NoticePortraitVideo, i.Evidence.IsPortrait)
	addNotice(NoticeMovingCamera, hasRallies && i.Evidence.IsCameraMoving)
	return notices
}
