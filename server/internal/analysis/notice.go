package analysis

import (
	"slices"

	"rallyline/server/internal/analysis/score"
)

// Notice names a limit of a match's analysis.
type Notice string

// The notices.
const (
	NoticeNoRallies Notice = "no_rallies"
	// NoticeNoCourt means that no touch has a position or a speed.
	NoticeNoCourt         Notice = "no_court"
	NoticeProvisionalHome Notice = "provisional_home"
	// NoticeUncertainScore means that a set has points that are not on the video.
	NoticeUncertainScore Notice = "uncertain_score"
	NoticePortraitVideo  Notice = "portrait_video"
	NoticeMovingCamera   Notice = "moving_camera"
)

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
	addNotice(NoticePortraitVideo, i.Evidence.FrameSize.Height > i.Evidence.FrameSize.Width)
	addNotice(NoticeMovingCamera, hasRallies && i.Evidence.IsCameraMoving)
	return notices
}
